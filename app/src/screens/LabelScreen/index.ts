export * from './LabelScreen';
