import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@hayloft/server/context';
import { createLabel, labelEntries } from '@hayloft/server/labels/service';
import { createTeamFolder, setMemberRole } from '@hayloft/server/teamFolders/service';
import { trashEntries } from '@hayloft/server/trash/service';
import { renderLandscape } from './landscapes';
import { SeedUser, type SeedUsers } from './SeedUser';

const LABELS: [name: string, color: string, paths: string[]][] = [
  ['Home', '#4A96CF', ['Household budget.hsheet', 'Documents/Lease 2027.pdf', 'Documents/House']],
  ['Urgent', '#E5534B', ['Household budget.hsheet', 'Documents/Taxes/Receipts to find.txt']],
  [
    'Travel',
    '#4BAE6C',
    ['Packing list.txt', 'Documents/Summer trip.hslides', 'Photos/Highlands trip'],
  ],
];

export async function seedOrganization(users: SeedUsers, context: ServerContext): Promise<void> {
  await seedLabels(users, context);
  await seedTeamFolders(users, context);
  await seedVersions(users);
  await seedTrash(users, context);
  // Recent and the version history then span several days.
  await context.pool.query(`
    update versions set created_at = modified_at;
    update entries set created_at = (select min(created_at) from versions where entry_id = entries.id)
      where not is_folder;
    update recent_files set occurred_at = modified_at from entries where id = entry_id;
  `);
}

function seedLabels({ robin }: SeedUsers, { database }: ServerContext): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const [name, color, paths] of LABELS) {
      const label = await createLabel(transaction, robin.profile.id, {
        id: randomUUID(),
        name,
        color,
      });
      const fileIds = paths.map((path) => robin.getEntryId(path));
      await labelEntries(transaction, robin.profile.id, label.id, { fileIds, isLabelled: true });
    }
  });
}

async function seedTeamFolders(
  { robin, mara, jon }: SeedUsers,
  context: ServerContext,
): Promise<void> {
  const [allotmentId, choirId] = await context.database
    .transaction()
    .execute(async (transaction) => {
      const folderIds = [
        await createTeamFolder(transaction, { name: 'Allotment', username: 'robin' }),
        await createTeamFolder(transaction, { name: 'Village choir', username: 'mara' }),
      ];
      await setMemberRole(transaction, { name: 'Allotment', username: 'jon' }, 'editor');
      await setMemberRole(transaction, { name: 'Allotment', username: 'asha' }, 'commenter');
      await setMemberRole(transaction, { name: 'Village choir', username: 'robin' }, 'viewer');
      return folderIds;
    });

  await new SeedUser(context, robin.profile, allotmentId).addFile(
    'Watering rota.txt',
    'Monday: Jon\nThursday: Asha\nSaturday: Robin\n',
    4,
  );
  await new SeedUser(context, jon.profile, allotmentId).addFile(
    'Orders/Seeds.csv',
    'Variety,Packets\nBroad beans,3\nLeeks,2\n',
    9,
  );
  await new SeedUser(context, mara.profile, choirId).addFile(
    'Concert dates.txt',
    'March 20: village hall\nJune 12: summer fair\n',
    7,
  );
}

async function seedVersions({ robin }: SeedUsers): Promise<void> {
  await robin.addFile('Shopping list.txt', 'Oats\nApples\n', 9);
  await robin.addFile('Shopping list.txt', 'Oats\nApples\nOlive oil\n', 4);
  await robin.addFile('Shopping list.txt', 'Olive oil\nCoffee\nCandles\nStamps\n', 0);
}

async function seedTrash({ robin }: SeedUsers, { database }: ServerContext): Promise<void> {
  await robin.addFile('Documents/Old shed quote.txt', 'Timber, felt and labour: 1,450\n', 60);
  await robin.addFile('Photos/Garden/IMG_0431.jpg', await renderLandscape(24), 118);
  const entryIds = ['Documents/Old shed quote.txt', 'Photos/Garden/IMG_0431.jpg'].map((path) =>
    robin.getEntryId(path),
  );
  await database
    .transaction()
    .execute((transaction) => trashEntries(transaction, robin.profile.id, entryIds));
}
