export * from './FormLayout';
export * from './Header';
export * from './Screen';
export * from './ScrollScreen';
