import mime from 'mime';
import { splitExtension } from './names';

export const FOLDER_MIME_TYPE = 'inode/directory';

/** Suite files are OpenDocument packages under Hayloft's extensions and MIME types. */
export const SUITE_FORMATS = {
  doc: {
    extension: '.hdoc',
    mime: 'application/vnd.hayloft.document',
    openDocumentExtension: '.odt',
  },
  sheet: {
    extension: '.hsheet',
    mime: 'application/vnd.hayloft.spreadsheet',
    openDocumentExtension: '.ods',
  },
  slide: {
    extension: '.hslides',
    mime: 'application/vnd.hayloft.presentation',
    openDocumentExtension: '.odp',
  },
} as const;

export type SuiteType = keyof typeof SUITE_FORMATS;
export type SuiteFormat = (typeof SUITE_FORMATS)[SuiteType];

export function findSuiteFormat(mimeType: string): SuiteFormat | undefined {
  return Object.values(SUITE_FORMATS).find((format) => format.mime === mimeType);
}

export function getMimeType(name: string): string {
  const extension = splitExtension(name).extension.toLowerCase();
  const suiteFormat = Object.values(SUITE_FORMATS).find((format) => format.extension === extension);
  return suiteFormat?.mime ?? mime.getType(extension) ?? 'application/octet-stream';
}

export const FILE_KINDS = [
  'folder',
  'image',
  'video',
  'audio',
  'pdf',
  'spreadsheet',
  'presentation',
  'document',
  'text',
  'archive',
  'other',
] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** The first match decides. */
const MIME_PATTERNS: [FileKind, RegExp][] = [
  ['folder', /^inode\/directory$/],
  ['image', /^image\//],
  ['video', /^video\//],
  ['audio', /^audio\//],
  ['pdf', /^application\/pdf$/],
  ['spreadsheet', /spreadsheet|ms-excel|^text\/csv$/],
  ['presentation', /presentation|ms-powerpoint/],
  ['document', /wordprocessing|msword|ms-word|opendocument\.text|hayloft\.document|\/rtf$/],
  ['text', /^text\/|^application\/(json|xml|toml|sql|x-sh)$/],
  ['archive', /^application\/(zip|gzip|x-tar|x-7z-compressed|vnd\.rar|x-bzip2|x-xz)$/],
];

export function getFileKind(mimeType: string): FileKind {
  return MIME_PATTERNS.find(([, pattern]) => pattern.test(mimeType))?.[0] ?? 'other';
}

export function hasThumbnail(mimeType: string): boolean {
  return /^image\/(jpeg|png|webp|gif|tiff|avif)$/.test(mimeType);
}
