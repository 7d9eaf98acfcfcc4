import { randomUUID } from 'node:crypto';
import { printableTextSchema } from '@hayloft/contract/auth';
import type { EntryPage, PageQuery } from '@hayloft/contract/entries';
import { getNameError } from '@hayloft/contract/names';
import type { Role } from '@hayloft/contract/roles';
import { z } from 'zod';
import { requireUserByUsername } from '../auth/userService';
import type { Database, Transaction } from '../database/connection';
import { decodeCursor } from '../database/cursors';
import { insertFolder, updateEntries } from '../entries/repository';
import { getFileEntries } from '../entries/serialization';
import { lockRoots } from '../entries/treeRepository';
import { RequestError } from '../errors';
import { splitPage } from '../paging/splitPage';
import {
  deleteMembership,
  findTeamFolder,
  listTeamFoldersOfMember,
  saveMembership,
} from './repository';

const cursorSchema = z.object({ name: printableTextSchema });

interface Member {
  /** The name of the team folder, in any letter case. */
  name: string;
  username: string;
}

export async function listTeamFolders(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<EntryPage> {
  const afterName = cursor ? decodeCursor(cursor, cursorSchema).name : '';
  const folders = await listTeamFoldersOfMember(database, userId, { afterName, limit: limit + 1 });
  const { rows, nextCursor } = splitPage(folders, limit, cursorSchema);
  const folderIds = rows.map((row) => row.id);
  return { entries: await getFileEntries(database, userId, folderIds), nextCursor };
}

/** Makes `username` the first owner, and returns the folder's id. */
export async function createTeamFolder(
  transaction: Transaction,
  { name, username }: Member,
): Promise<string> {
  const owner = await requireUserByUsername(transaction, username);
  const id = randomUUID();
  await insertFolder(transaction, {
    id,
    parentId: null,
    name: await validateName(transaction, id, name),
  });
  await saveMembership(transaction, id, owner.id, 'owner');
  return id;
}

export async function renameTeamFolder(
  transaction: Transaction,
  name: string,
  newName: string,
): Promise<void> {
  const folderId = await lockTeamFolder(transaction, name);
  await updateEntries(transaction, [folderId], {
    name: await validateName(transaction, folderId, newName),
    tree_version: randomUUID(),
  });
}

export async function setMemberRole(
  transaction: Transaction,
  { name, username }: Member,
  role: Role,
): Promise<void> {
  const user = await requireUserByUsername(transaction, username);
  await saveMembership(transaction, await lockTeamFolder(transaction, name), user.id, role);
}

export async function removeMember(
  transaction: Transaction,
  { name, username }: Member,
): Promise<void> {
  const user = await requireUserByUsername(transaction, username);
  const folderId = await lockTeamFolder(transaction, name);
  if (!(await deleteMembership(transaction, folderId, user.id))) {
    throw new RequestError('not_found', `User ${username} is not a member of ${name}`);
  }
}

/** Returns the id of the team folder called `name`. */
async function lockTeamFolder(transaction: Transaction, name: string): Promise<string> {
  const folder = await findTeamFolder(transaction, name.trim());
  if (!folder) throw new RequestError('not_found', `Team folder ${name} does not exist`);
  await lockRoots(transaction, [folder.id]);
  return folder.id;
}

/** Returns the normalized name, or throws when it is invalid or another team folder has it. */
async function validateName(database: Database, folderId: string, input: string): Promise<string> {
  const name = input.trim().normalize('NFC');
  const nameError = getNameError(name);
  if (nameError) throw new RequestError('invalid_request', nameError);
  const existingFolder = await findTeamFolder(database, name);
  if (existingFolder && existingFolder.id !== folderId) {
    throw new RequestError('name_taken', `Team folder ${existingFolder.name} already exists`);
  }
  return name;
}
