import { listAllNames } from '@hayloft/dev/testing/organization';
import { runAdminCommand } from '@hayloft/dev/testing/runAdminCommand';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';
import { createTeamFolder, removeMember, renameTeamFolder, setMemberRole } from './service';

const server = await setUpTestServer();
let owner, member, name, folderId, file;

function commitWrite(applyWrite, ...writeArguments) {
  return server.context.database
    .transaction()
    .execute((transaction) => applyWrite(transaction, ...writeArguments));
}

beforeEach(async () => {
  [owner, member] = await Promise.all([createTestUser(server), createTestUser(server)]);
  name = `Team ${owner.username}`;
  folderId = await commitWrite(createTeamFolder, { name, username: owner.username });
  await commitWrite(setMemberRole, { name, username: member.username }, 'editor');
  file = await owner.createFile('plan.bin', { parentId: folderId });
});

it('lists the members that the command line has added', async () => {
  await runAdminCommand(server, ['team-folder', 'add', 'Choir', '--owner', owner.username]);
  await runAdminCommand(server, ['team-folder', 'set-member', 'choir', member.username, 'viewer']);

  const { stdout } = await runAdminCommand(server, ['team-folder', 'list']);

  expect(stdout.split('\n')).toEqual(
    expect.arrayContaining([
      `Choir\t${owner.username}\towner`,
      `Choir\t${member.username}\tviewer`,
    ]),
  );
});

it("lists a team folder with the member's role", async () => {
  expect((await member.http.get('/team-folders')).data.entries).toMatchObject([
    { id: folderId, parentId: null, permission: 'editor' },
  ]);
});

it('pages through team folders in natural order', async () => {
  await commitWrite(createTeamFolder, { name: 'Class 10', username: owner.username });
  await commitWrite(createTeamFolder, { name: 'class 9', username: owner.username });

  expect(await listAllNames(owner, '/team-folders', { limit: 1 })).toEqual([
    'class 9',
    'Class 10',
    name,
  ]);
});

it('refuses a name that differs from another only in case', async () => {
  const request = { name: name.toUpperCase(), username: owner.username };

  await expect(commitWrite(createTeamFolder, request)).rejects.toThrow('already exists');
});

it('renames a team folder', async () => {
  await commitWrite(renameTeamFolder, name, 'Allotment');

  expect(await listAllNames(member, '/team-folders')).toEqual(['Allotment']);
});

it('refuses an upload after the role is lowered to viewer', async () => {
  await commitWrite(setMemberRole, { name, username: member.username }, 'viewer');

  expect((await member.sendUpload({ parentId: folderId })).status).toBe(403);
});

it.each(['/team-folders', '/search'])('shows a removed member nothing in %s', async (path) => {
  await commitWrite(removeMember, { name, username: member.username });

  expect(await listAllNames(member, path)).toEqual([]);
});

it('puts what an editor deletes into the trash of the owners only', async () => {
  await member.trashEntry(file.id);

  expect(await listAllNames(owner, '/trash')).toEqual(['plan.bin']);
  expect(await listAllNames(member, '/trash')).toEqual([]);
});

it("hides the team folder's name from an invitee who is not a member", async () => {
  const invitee = await createTestUser(server);
  await owner.grantRole(file.id, invitee, 'viewer');

  const { data } = await invitee.http.get(`/files/${file.id}/details`);

  expect(data).toMatchObject({ ownerName: null, ancestors: [] });
});
