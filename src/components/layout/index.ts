export * from './FormLayout';
export * from './Header';
export * from './RenderErrorBoundary';
export * from './Screen';
export * from './ScrollScreen';
