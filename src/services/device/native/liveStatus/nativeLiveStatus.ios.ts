export { iosLiveStatus as nativeLiveStatus } from './iosLiveStatus';
