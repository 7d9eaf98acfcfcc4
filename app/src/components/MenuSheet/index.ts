export * from './MenuSheet';
