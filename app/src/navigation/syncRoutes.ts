export type SyncParamList = {
  AddSyncTask: undefined;
  SyncTask: { taskId: string };
};
