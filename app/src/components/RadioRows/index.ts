export * from './RadioRows';
