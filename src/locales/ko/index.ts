export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { components } from './components';
export { legal } from './legal';
export { map } from './map';
export { places } from './places';
export { search } from './search';
