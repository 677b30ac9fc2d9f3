// Android's implementation. iOS resolves nativeLiveStatus.ios.ts, whose SwiftUI imports need iOS.
export { androidLiveStatus as nativeLiveStatus } from './androidLiveStatus';
