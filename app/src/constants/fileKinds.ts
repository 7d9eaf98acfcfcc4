import type { FileKind } from '@hayloft/contract/fileTypes';
import type { IconName } from './icons';

interface FileKindAppearance {
  title: string;
  icon: IconName;
  light: string;
  dark: string;
}

export const FILE_KIND_APPEARANCES: Record<FileKind, FileKindAppearance> = {
  folder: { title: 'Folder', icon: 'folder', light: '#DDA200', dark: '#F4C542' },
  image: { title: 'Image', icon: 'image-outline', light: '#1F8A8A', dark: '#6CCFCF' },
  video: { title: 'Video', icon: 'videocam-outline', light: '#C2417A', dark: '#F08AB6' },
  audio: { title: 'Audio', icon: 'musical-notes-outline', light: '#8A4FC7', dark: '#C49BF0' },
  pdf: { title: 'PDF', icon: 'document-outline', light: '#CC4136', dark: '#FF8A80' },
  spreadsheet: { title: 'Sheet', icon: 'grid-outline', light: '#23924F', dark: '#7FD6A2' },
  presentation: { title: 'Slides', icon: 'easel-outline', light: '#C96412', dark: '#F5A561' },
  document: { title: 'Doc', icon: 'document-text-outline', light: '#2B73C9', dark: '#85B8F5' },
  text: { title: 'Text', icon: 'reader-outline', light: '#666258', dark: '#B8B3A5' },
  archive: { title: 'Archive', icon: 'archive-outline', light: '#8A6A3B', dark: '#D1B184' },
  other: { title: 'File', icon: 'document-outline', light: '#666258', dark: '#B8B3A5' },
};
