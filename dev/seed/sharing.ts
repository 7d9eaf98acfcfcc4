import type { ShareRole } from '@hayloft/contract/shares';
import { addComment } from '@hayloft/server/comments/service';
import type { ServerContext } from '@hayloft/server/context';
import { saveLink } from '@hayloft/server/links/service';
import { markNotificationsRead } from '@hayloft/server/notifications/service';
import { createShares } from '@hayloft/server/shares/service';
import { readFixture } from '../testing/fixtures';
import type { DevUsername } from './logins';
import type { SeedUsers } from './SeedUser';

const BUDGET_PATH = 'Household budget.hsheet';

const SHARES: [owner: DevUsername, path: string, invitee: DevUsername, role: ShareRole][] = [
  ['robin', 'Photos/Highlands trip', 'asha', 'viewer'],
  ['robin', 'Documents/Garden plan.hdoc', 'jon', 'commenter'],
  ['robin', BUDGET_PATH, 'jon', 'commenter'],
  ['robin', BUDGET_PATH, 'mara', 'editor'],
  ['mara', 'Choir', 'robin', 'editor'],
  ['mara', 'Sunrise run.jpg', 'robin', 'viewer'],
  ['jon', 'Allotment plan.hdoc', 'robin', 'commenter'],
];

const BUDGET_COMMENTS: [author: DevUsername, body: string][] = [
  ['mara', 'Electricity looks high. Did we pay twice?'],
  ['robin', 'No, that month includes the yearly adjustment.'],
  ['jon', 'I can lend you the trailer, so you can drop the van hire.'],
];

export async function seedSharing(users: SeedUsers, context: ServerContext): Promise<void> {
  const { database } = context;
  const { robin, jon } = users;
  await jon.addFile('Allotment plan.hdoc', readFixture('preview/garden-plan.odt'), 4);

  for (const [owner, path, invitee, role] of SHARES) {
    const request = {
      fileIds: [users[owner].getEntryId(path)],
      inviteeIds: [users[invitee].profile.id],
      role,
    };
    await database
      .transaction()
      .execute((transaction) => createShares(transaction, users[owner].profile.id, request));
  }
  await markNotificationsRead(database, robin.profile.id, undefined);
  await saveLink(context, robin.profile.id, robin.getEntryId('Photos/Highlands trip'), {});

  const budgetId = robin.getEntryId(BUDGET_PATH);
  for (const [author, body] of BUDGET_COMMENTS) {
    await database
      .transaction()
      .execute((transaction) =>
        addComment(transaction, users[author].profile.id, budgetId, { body }),
      );
  }
}
