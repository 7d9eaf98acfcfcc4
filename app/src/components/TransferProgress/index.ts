export * from './TransferProgress';
