export * from './EntryBrowser';
