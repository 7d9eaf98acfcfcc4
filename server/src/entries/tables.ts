import type { Generated, Selectable } from 'kysely';

export interface EntryTables {
  entries: {
    id: string;
    parent_id: string | null;
    /** Set on a user's root only. A root without it is a team folder. */
    owner_id: string | null;
    name: string;
    name_key: string;
    /** `foldText(name)`. */
    search_name: string;
    is_folder: boolean;
    mime: string;
    size_bytes: Generated<number>;
    created_at: Generated<Date>;
    modified_at: Generated<Date>;
    /** `revision`, `storage_key` and `sha256` repeat the current row of `versions`. */
    revision: string | null;
    storage_key: string | null;
    sha256: string | null;
    tree_version: string | null;
    /** Set on the entry that was deleted, and not on its descendants. */
    trashed_at: Date | null;
    trashed_by: string | null;
    trash_root_id: string | null;
    /** A purged entry keeps its row, so that sync can tell a deletion from data loss. */
    purged_at: Date | null;
  };
  versions: {
    revision: string;
    entry_id: string;
    /** Several versions can refer to one stored file. */
    storage_key: string;
    sha256: string;
    size_bytes: number;
    modified_at: Date;
    created_at: Generated<Date>;
    created_by: string;
    superseded_at: Date | null;
    purged_at: Date | null;
  };
}

export type EntryRow = Selectable<EntryTables['entries']>;
export type VersionRow = Selectable<EntryTables['versions']>;
