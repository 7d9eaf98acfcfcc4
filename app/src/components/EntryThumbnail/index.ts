export * from './EntryThumbnail';
