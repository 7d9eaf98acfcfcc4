import { Platform } from 'react-native';
import { getSharedDirectory } from './sharedDirectory';

jest.mock('expo-file-system', () => ({
  Paths: {
    document: { uri: 'file:///documents/' },
    appleSharedContainers: { 'group.app.hayloft.drive': { uri: 'file:///app-group/' } },
  },
}));

it('returns the directory that the file provider can read', () => {
  expect(getSharedDirectory()).toBe(
    Platform.select({ android: 'file:///documents/', ios: 'file:///app-group/' }),
  );
});
