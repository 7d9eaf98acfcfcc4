export * from './LabelPickerSheet';
