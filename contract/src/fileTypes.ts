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
  ['text', /^text\/|^application\/(json|xml|toml|sql|x-sh|x-subrip|x-tex)$/],
  ['archive', /^application\/(zip|gzip|x-tar|x-7z-compressed|vnd\.rar|x-bzip2|x-xz)$/],
];

export function getFileKind(mimeType: string): FileKind {
  return MIME_PATTERNS.find(([, pattern]) => pattern.test(mimeType))?.[0] ?? 'other';
}

/** `page` is the universal viewer, a page that the server renders. */
export const PREVIEW_TYPES = ['image', 'video', 'audio', 'page'] as const;
export type PreviewType = (typeof PREVIEW_TYPES)[number];

const DOCUMENT_KINDS: FileKind[] = ['pdf', 'document', 'spreadsheet', 'presentation'];
const PHOTO_PATTERN = /^image\/(jpeg|a?png|webp|gif|avif|tiff|hei[cf])$/;
/** Phones and browsers display these, but the server never decodes them. */
const GRAPHIC_PATTERN = /^image\/(bmp|svg\+xml|vnd\.microsoft\.icon)$/;

/** True for PDF files, documents, spreadsheets and slides. */
export function isDocument(mimeType: string): boolean {
  return DOCUMENT_KINDS.includes(getFileKind(mimeType));
}

/** True for the image formats that some clients cannot decode, and can get as JPEG. */
export function hasJpegRendition(mimeType: string): boolean {
  return /^image\/(tiff|hei[cf])$/.test(mimeType);
}

export function getPreviewType(mimeType: string): PreviewType | null {
  const kind = getFileKind(mimeType);
  if (kind === 'video' || kind === 'audio') return kind;
  if (kind === 'text' || isDocument(mimeType)) return 'page';
  return PHOTO_PATTERN.test(mimeType) || GRAPHIC_PATTERN.test(mimeType) ? 'image' : null;
}

export function hasThumbnail(mimeType: string): boolean {
  return PHOTO_PATTERN.test(mimeType) || getFileKind(mimeType) === 'video' || isDocument(mimeType);
}

/** True when viewing the file offline can need a rendered file in addition to its content. */
export function hasOfflinePreview(mimeType: string): boolean {
  return getPreviewType(mimeType) === 'page' || hasJpegRendition(mimeType);
}
