import { requireUserByUsername } from '../auth/userService';
import type { Database } from '../database/connection';
import { findTeamFolder } from '../teamFolders/repository';

export interface RootOptions {
  user?: string;
  teamFolder?: string;
}

/** Returns the id of `teamFolder` or, without one, of the root folder of `user`. */
export async function resolveRootId(
  database: Database,
  { user, teamFolder }: RootOptions,
): Promise<string> {
  if (teamFolder) {
    const folder = await findTeamFolder(database, teamFolder);
    if (!folder) throw new Error(`Team folder ${teamFolder} does not exist`);
    return folder.id;
  }
  if (user) return (await requireUserByUsername(database, user)).root_folder_id;
  throw new Error('Either --user or --team-folder is required');
}
