export * from './LabelChip';
