import { createUser } from '@hayloft/server/auth/userService';
import type { ServerContext } from '@hayloft/server/context';
import { seedHouseholdFiles } from './householdFiles';
import { DEV_PASSWORD, DEV_USERS, type DevUsername } from './logins';
import { SeedUser } from './SeedUser';

export async function seedDrive(context: ServerContext): Promise<void> {
  async function addUser(username: DevUsername): Promise<SeedUser> {
    const profile = await createUser(context.database, {
      username,
      displayName: DEV_USERS[username],
      password: DEV_PASSWORD,
    });
    return new SeedUser(context, profile);
  }

  const users = {
    robin: await addUser('robin'),
    mara: await addUser('mara'),
    jon: await addUser('jon'),
    asha: await addUser('asha'),
  };
  await seedHouseholdFiles(users);
}
