export * from './ActionsButton';
