export * from './FormScreen';
export * from './Header';
export * from './Screen';
export * from './ScrollScreen';
