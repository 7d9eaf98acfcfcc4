import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns values in the order of the keys, with null for a missing key', async () => {
  await keyValueStorage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
  expect(await keyValueStorage.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

it('removes items', async () => {
  await keyValueStorage.setItems([['removed', '1']]);
  await keyValueStorage.removeItems(['removed']);
  expect(await keyValueStorage.listKeys()).not.toContain('removed');
});
