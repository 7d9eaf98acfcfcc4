import { Directory } from 'expo-file-system';
import { fileExporter } from './fileExporter';

jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

it('reports no saved copy when the user dismisses the system dialog', async () => {
  const cancellation = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(cancellation);
  expect(await fileExporter.saveCopy({ uri: 'file:///cache/a.txt', mime: 'text/plain' })).toBe(
    false,
  );
});
