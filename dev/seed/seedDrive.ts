import { createUser } from '@hayloft/server/auth/userService';
import type { ServerContext } from '@hayloft/server/context';
import { seedHouseholdFiles } from './householdFiles';
import { DEV_PASSWORD, DEV_USERS, type DevUsername } from './logins';
import { SeedUser, type SeedUsers } from './SeedUser';
import { seedPreviewFiles } from './previewFiles';
import { seedOfficeAndAudioFiles } from './officeAndAudioFiles';
import { seedOrganization } from './organization';
import { seedSharing } from './sharing';

const SEED_STEPS: ((users: SeedUsers, context: ServerContext) => Promise<void>)[] = [
  seedHouseholdFiles,
  seedPreviewFiles,
  seedOfficeAndAudioFiles,
  seedOrganization,
  seedSharing,
];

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
  for (const runStep of SEED_STEPS) await runStep(users, context);
}
