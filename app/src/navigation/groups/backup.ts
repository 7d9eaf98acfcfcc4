export type BackupParamList = Record<never, never>;

/** Maps each route name of BackupParamList to its screen component. */
export const BACKUP_SCREENS = {};
