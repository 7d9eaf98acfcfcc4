import { getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { shareInbox } from './shareInbox';

jest.mock('expo-sharing');

function receivePayloads(payloads) {
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue(payloads);
}

it('returns the local copy of a shared file, without the text beside it', async () => {
  const contentUri = 'file:///cache/1f3a/Lease.pdf';
  receivePayloads([
    { shareType: 'file', value: 'content://mail/7', contentUri, originalName: 'Lease.pdf' },
    { shareType: 'text', value: 'See attached', contentUri: null, originalName: null },
  ]);
  expect(await shareInbox.readFiles()).toEqual([{ uri: contentUri, name: 'Lease.pdf' }]);
});

it('returns no file for a shared link', async () => {
  const url = 'https://example.test/Lease.pdf';
  receivePayloads([{ shareType: 'url', value: url, contentUri: url, originalName: 'Lease.pdf' }]);
  expect(await shareInbox.readFiles()).toEqual([]);
});
