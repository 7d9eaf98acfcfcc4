import { renderLandscape } from './landscapes';
import type { SeedUsers } from './SeedUser';

const TEXT_FILES: [path: string, ageInDays: number, content: string][] = [
  ['Packing list.txt', 1, 'Passports\nChargers\nRain jackets\nHiking boots\nCard games\n'],
  [
    'Documents/House/Boiler service.txt',
    40,
    'Serviced in November. Pressure 1.4 bar.\nNext service in a year.\n',
  ],
  [
    'Documents/House/Meter readings.csv',
    6,
    'Month,Electricity (kWh),Water (m3)\nOctober,241,9.1\nNovember,288,8.7\nDecember,334,10.2\n',
  ],
  ['Documents/Taxes/Receipts to find.txt', 12, 'Desk chair\nTrain pass\nDonation to the library\n'],
  [
    'Recipes/Crème brûlée.md',
    90,
    '# Crème brûlée\n\n- 500 ml cream\n- 5 yolks\n- 80 g sugar\n\nBake in a water bath for 40 minutes at 150 °C.\n',
  ],
  [
    'Recipes/Sourdough.md',
    21,
    '# Sourdough\n\n- 500 g flour\n- 360 g water\n- 100 g starter\n- 10 g salt\n\nProve overnight in the fridge.\n',
  ],
];

export async function seedHouseholdFiles({ robin, mara }: SeedUsers): Promise<void> {
  for (const [path, ageInDays, content] of TEXT_FILES)
    await robin.addFile(path, content, ageInDays);
  await robin.addFolder('Documents/School');
  await robin.addFile('Lake at dusk.jpg', await renderLandscape(1), 10);

  const photos = await Promise.all(
    Array.from({ length: 20 }, (_, index) => renderLandscape(index + 2)),
  );
  for (const [index, photo] of photos.entries()) {
    const album = index < 14 ? 'Highlands trip' : 'Garden';
    await robin.addFile(`Photos/${album}/IMG_0${410 + index}.jpg`, photo, 140 - index);
  }

  await mara.addFile('Choir/Spring programme.txt', 'Rehearsals on Tuesdays at seven.\n', 3);
  await mara.addFile('Sunrise run.jpg', await renderLandscape(23), 2);
}
