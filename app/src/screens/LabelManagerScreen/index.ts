export * from './LabelManagerScreen';
