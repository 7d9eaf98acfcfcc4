export { AlbumPickerSheet } from './AlbumPickerSheet';
