import type { BaseSession } from '../createSession';
import { LabelCommands } from '../labels/LabelCommands';
import { RecentFiles } from '../recent/RecentFiles';
import { EntrySearch, type EntrySearchOptions } from '../search/EntrySearch';
import { TrashCatalog } from '../trash/TrashCatalog';

export interface OrganizeServices {
  labelCommands: LabelCommands;
  entrySearch: EntrySearch;
  recentFiles: RecentFiles;
  trashCatalog: TrashCatalog;
}

export async function startOrganizeServices(
  session: BaseSession & EntrySearchOptions,
): Promise<OrganizeServices> {
  const recentFiles = new RecentFiles(session);
  await recentFiles.start();
  return {
    labelCommands: new LabelCommands(session),
    entrySearch: new EntrySearch(session),
    recentFiles,
    trashCatalog: new TrashCatalog(session),
  };
}
