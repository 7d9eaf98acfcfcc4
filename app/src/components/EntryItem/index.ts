export { EntryRow } from './EntryRow';
export { EntryTile } from './EntryTile';
