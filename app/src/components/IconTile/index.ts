export * from './IconTile';
