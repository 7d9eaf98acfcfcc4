import { Image } from 'expo-image';
import { imageCache } from './imageCache';

it.each([
  [true, 'both caches are cleared', true, true],
  [false, 'only the memory cache is cleared', true, false],
  [false, 'only the disk cache is cleared', false, true],
])('returns %s when %s', async (expectedResult, _condition, isMemoryCleared, isDiskCleared) => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(isMemoryCleared);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(isDiskCleared);

  expect(await imageCache.clearImages()).toBe(expectedResult);
});
