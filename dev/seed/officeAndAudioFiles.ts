import { readFixture } from '../testing/fixtures';
import type { SeedUsers } from './SeedUser';

const KITCHEN_ORDERS_CSV = `Kitchen renovation orders

Item;Article number;Ordered;Price (€)
Oak cabinet doors;004417;14.09.2026;1.840,00
Green wall tiles;020981;21.09.2026;412,50
Stone counter;000365;02.10.2026;2.150,00
Mixer tap;118204;05.10.2026;129,90
`;

export async function seedOfficeAndAudioFiles({ robin }: SeedUsers): Promise<void> {
  await robin.addFile('report.docx', readFixture('formats/sample.docx'), 19);
  await robin.addFile('Weekly meeting.m4a', readFixture('audio/meeting.m4a'), 24);
  await robin.addFile('Documents/House/Kitchen orders.csv', KITCHEN_ORDERS_CSV, 8);
}
