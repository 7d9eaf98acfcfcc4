import { randomUUID } from 'node:crypto';
import { renderLandscape } from '@hayloft/dev/seed/landscapes';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { createSilence } from '@hayloft/dev/testing/recordings';
import { postComment, putLink, shareEntry } from '@hayloft/dev/testing/sharing';
import type { TestServer } from '@hayloft/dev/testing/testServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { createTeamFolder } from '@hayloft/server/teamFolders/service';
import sharp from 'sharp';
import { CALLERS } from './policies';

/** Part of every protected name and text. */
export const SECRET = 'confidential';

export type Drive = Awaited<ReturnType<typeof createDrive>>;

/** Creates one user per caller, and a folder on which each has the role that it is named after. */
export async function createDrive(server: TestServer) {
  const users = await Promise.all(CALLERS.map((caller) => createTestUser(server, caller)));
  const [, , viewer, commenter, editor, owner] = users;
  const folder = await owner.createFolder(SECRET);
  const teamFolderId = await server.context.database
    .transaction()
    .execute((transaction) =>
      createTeamFolder(transaction, { name: SECRET, username: owner.username }),
    );
  for (const [role, invitee] of Object.entries({ viewer, commenter, editor })) {
    await shareEntry(owner, folder.id, invitee, role);
    await owner.grantRole(teamFolderId, invitee, role);
  }

  const addFile = (extension = 'bin', content: string | Buffer = SECRET) =>
    owner.createFile(`${SECRET} ${randomUUID()}.${extension}`, { parentId: folder.id, content });
  const sheet = await addFile('hsheet');
  await postComment(owner, sheet.id, SECRET);

  return {
    users,
    owner,
    /** The invitee of the shares that cases create, so that no caller's role changes. */
    extraUser: await createTestUser(server),
    folder,
    teamFolderId,
    sheet,
    photo: await addFile(
      'tiff',
      await sharp(await renderLandscape(1))
        .resize(32)
        .tiff()
        .toBuffer(),
    ),
    pdf: await addFile('pdf', readFixture('preview/lease.pdf')),
    csv: await addFile('csv'),
    audio: await addFile('wav', createSilence(1)),
    linkToken: (await putLink(owner, folder.id)).split('/').pop(),
    addFile,
  };
}
