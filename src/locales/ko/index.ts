export { common } from './common';
export { components } from './components';
