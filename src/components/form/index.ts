export * from './ChoiceField';
export * from './Field';
export * from './FormCard';
export * from './FormChoiceField';
export * from './FormTextField';
export * from './PickerField';
export * from './TextField';
export * from './useUnsavedChangesGuard';
