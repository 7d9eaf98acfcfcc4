export * from './EntryList';
export * from './NextPageFooter';
