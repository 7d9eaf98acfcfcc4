export * from './DetailsSheet';
