export * from './ActionSheet';
export * from './ModalProvider';
export * from './Sheet';
export { showErrorToast, showToast } from './Toast';
export * from './useAndroidBack';
export * from './useConfirmedDeletion';
