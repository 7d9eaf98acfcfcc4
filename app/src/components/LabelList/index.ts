export * from './EmptyLabelList';
export * from './LabelList';
export * from './NewLabelButton';
