import { fetchTeamFolderPage } from '@/api/teamFolders';
import type { ListSource } from '../entries/listSources';

/** The roots of the team folders that the user is a member of, by name. */
export const TEAM_FOLDER_SOURCE: ListSource = {
  key: 'teamFolders',
  fetchPage: fetchTeamFolderPage,
};
