export * from './ActionSheet';
export * from './ModalProvider';
export * from './Sheet';
export { showToast } from './Toast';
export * from './useAndroidBack';
