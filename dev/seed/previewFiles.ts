import { readFixture } from '../testing/fixtures';
import type { SeedUsers } from './SeedUser';

const FILES: [path: string, ageInDays: number, fixturePath: string][] = [
  ['Household budget.hsheet', 2, 'preview/household-budget.ods'],
  ['Documents/Garden plan.hdoc', 5, 'preview/garden-plan.odt'],
  ['Documents/Summer trip.hslides', 8, 'preview/summer-trip.odp'],
  ['Documents/Lease 2027.pdf', 14, 'preview/lease.pdf'],
  ['Photos/Highlands trip/IMG_0409.mp4', 141, 'preview/hills.mp4'],
];

export async function seedPreviewFiles({ robin }: SeedUsers): Promise<void> {
  for (const [path, ageInDays, fixturePath] of FILES)
    await robin.addFile(path, readFixture(fixturePath), ageInDays);
}
