import { randomUUID } from 'node:crypto';
import { newPasswordSchema, printableTextSchema, type UserProfile } from '@hayloft/contract/auth';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { insertFolder } from '../entries/repository';
import { RequestError } from '../errors';
import { hashPassword } from './passwords';
import { insertUser, type UserRow } from './repository';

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
  const { data, error } = newUserSchema.safeParse(input);
  if (error)
    throw new RequestError(
      'invalid_request',
      error.issues.map((issue) => issue.message).join('. '),
    );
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
