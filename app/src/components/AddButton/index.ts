export * from './AddButton';
