export * from './UsageBar';
