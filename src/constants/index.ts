export * from './colors';
export * from './layout';
export * from './markers';
export * from './typography';
