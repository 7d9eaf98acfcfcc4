import { TUS_CONTENT_TYPE, TUS_VERSION } from '@hayloft/contract/uploads';
import type { Drive } from './createDrive';
import type { RouteTable } from './RouteCase';

const selectPhoto = ({ photo }: Drive) => ({ parameter: photo.id });

/** The owner has sent the first of two bytes. */
async function prepareUpload({ owner, folder }: Drive) {
  const { headers } = await owner.sendUpload({ parentId: folder.id, content: 'a', sizeBytes: 2 });
  return {
    parameter: headers.location.split('/').pop(),
    headers: { 'Tus-Resumable': TUS_VERSION },
  };
}

async function prepareSignedUrl({ owner }: Drive, file) {
  const { url } = (await owner.http.get(`/files/${file.id}/preview`)).data;
  return { parameter: '0', query: new URL(url).searchParams };
}

export const CONTENT_ROUTES: RouteTable = {
  'GET /files/:id/content': ['viewer', selectPhoto],
  'GET /files/:id/thumbnail': ['viewer', selectPhoto],
  'GET /files/:id/jpeg': ['viewer', selectPhoto],
  'GET /files/:id/preview': ['viewer', selectPhoto],
  'GET /files/:id/offline-preview': ['viewer', selectPhoto],
  'GET /files/:id/offline-preview/content': ['viewer', selectPhoto],
  'GET /previews/media': ['public', (drive) => prepareSignedUrl(drive, drive.photo)],
  'GET /previews/page': ['public', (drive) => prepareSignedUrl(drive, drive.pdf)],
  'GET /previews/parts/:index': ['public', (drive) => prepareSignedUrl(drive, drive.pdf)],
  'GET /previews/page-images/:index': ['public', (drive) => prepareSignedUrl(drive, drive.pdf)],

  'GET /files/:id/versions': ['editor', selectPhoto],
  'POST /files/:id/versions/restore': [
    'editor',
    async ({ owner, addFile }) => {
      const file = await addFile();
      const { revision: baseRevision } = await owner.replaceContent(file, 'newer');
      return { parameter: file.id, body: { revision: file.revision, baseRevision } };
    },
  ],

  'OPTIONS /uploads': ['signedIn'],
  'POST /uploads': [
    'editor',
    ({ folder }) => ({ sendRequest: (caller) => caller.sendUpload({ parentId: folder.id }) }),
  ],
  'POST /uploads/batch': [
    'editor',
    ({ folder }) => ({ sendRequest: (caller) => caller.sendBatch([{ parentId: folder.id }]) }),
  ],
  'HEAD /uploads/:id': ['private', prepareUpload],
  'DELETE /uploads/:id': ['private', prepareUpload],
  'PATCH /uploads/:id': [
    'private',
    async (drive) => {
      const { parameter, headers } = await prepareUpload(drive);
      const chunkHeaders = { 'Content-Type': TUS_CONTENT_TYPE, 'Upload-Offset': '1' };
      return { parameter, headers: { ...headers, ...chunkHeaders }, body: 'b' };
    },
  ],

  'POST /convert': ['editor', ({ csv }) => ({ body: { fileId: csv.id } })],
  'GET /jobs/:id': [
    'private',
    async ({ owner, csv }) => ({
      parameter: (await owner.http.post('/convert', { fileId: csv.id })).data.id,
    }),
  ],
  'POST /transcribe': ['viewer', ({ audio }) => ({ body: { fileId: audio.id } })],
  'GET /files/:id/transcription': ['viewer', ({ audio }) => ({ parameter: audio.id })],
};
