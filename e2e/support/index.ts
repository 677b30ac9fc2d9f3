export * from './actions';
export * from './fixtures';
export * from './users';
