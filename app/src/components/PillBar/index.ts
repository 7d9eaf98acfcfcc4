export * from './PillBar';
