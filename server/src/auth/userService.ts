import { randomUUID } from 'node:crypto';
import { newPasswordSchema, printableTextSchema, type UserProfile } from '@hayloft/contract/auth';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { insertFolder } from '../entries/repository';
import { RequestError } from '../errors';
import { hashPassword } from './passwords';
import { findUserByUsername, insertUser, updateUser, type UserRow } from './repository';
import { endSessions } from './sessionService';

const newUserSchema = z.object({
  username: z
    .string()
    .toLowerCase()
    .normalize('NFC')
    .regex(
      /^[\p{L}\p{M}\p{N}._@-]{1,64}$/u,
      'A username has 1 to 64 letters, digits or the characters . _ @ -',
    ),
  displayName: printableTextSchema
    .trim()
    .min(1, 'A display name cannot be empty')
    .max(100, 'A display name can have at most 100 characters'),
  password: newPasswordSchema,
});

export function toUserProfile(user: UserRow): UserProfile {
  return {
    id: user.id,
    username: user.username,
    displayName: user.display_name,
    rootFolderId: user.root_folder_id,
  };
}

export async function createUser(
  database: Database,
  input: z.input<typeof newUserSchema>,
): Promise<UserProfile> {
  const data = parseInput(newUserSchema, input);
  const passwordHash = await hashPassword(data.password);

  return database.transaction().execute(async (transaction) => {
    const user = await insertUser(transaction, {
      id: randomUUID(),
      username: data.username,
      display_name: data.displayName,
      password_hash: passwordHash,
      root_folder_id: randomUUID(),
    });
    if (!user) throw new RequestError('name_taken', `User ${data.username} already exists`);
    await insertFolder(transaction, {
      id: user.root_folder_id,
      parentId: null,
      name: 'My Files',
      ownerId: user.id,
    });
    return toUserProfile(user);
  });
}

export async function requireUserByUsername(
  database: Database,
  username: string,
): Promise<UserRow> {
  const user = await findUserByUsername(
    database,
    parseInput(newUserSchema.shape.username, username),
  );
  if (!user) throw new RequestError('not_found', `User ${username} does not exist`);
  return user;
}

/** Ends every session of the user but `exemptSessionId`. */
export async function setPassword(
  database: Database,
  userId: string,
  password: string,
  exemptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(parseInput(newPasswordSchema, password));
  await database.transaction().execute(async (transaction) => {
    await updateUser(transaction, userId, { password_hash: passwordHash });
    await endSessions(transaction, userId, exemptSessionId);
  });
}

export function disableUser(database: Database, username: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await requireUserByUsername(transaction, username);
    await updateUser(transaction, user.id, { disabled_at: new Date() });
    await endSessions(transaction, user.id);
  });
}

export async function enableUser(database: Database, username: string): Promise<void> {
  const user = await requireUserByUsername(database, username);
  await updateUser(database, user.id, { disabled_at: null });
}

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new RequestError(
    'invalid_request',
    result.error.issues.map((issue) => issue.message).join('. '),
  );
}
