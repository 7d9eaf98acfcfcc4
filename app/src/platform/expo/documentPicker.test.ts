import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker');

it('returns no files when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickFiles({ allowsMultiple: true })).toEqual([]);
});

it('keeps the name and modification time of a picked file', async () => {
  const asset = { uri: 'file:///cache/1f3a.pdf', name: 'Lease.pdf', lastModified: 1000 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await documentPicker.pickFiles({ allowsMultiple: true })).toEqual([
    { uri: asset.uri, name: 'Lease.pdf', modifiedAtMs: 1000 },
  ]);
});
