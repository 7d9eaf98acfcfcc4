import { Image } from 'expo-image';
import { imageCache } from './imageCache';

it.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with memory cleared: %s and disk cleared: %s, returns %s',
  async (isMemoryCleared, isDiskCleared, expected) => {
    jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(isMemoryCleared);
    jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(isDiskCleared);

    expect(await imageCache.clearImages()).toBe(expected);
  },
);
