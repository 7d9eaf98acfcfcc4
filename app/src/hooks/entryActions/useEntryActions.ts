import type { GetEntryActions } from './EntryAction';
import { useDeleteActions } from './useDeleteActions';
import { useExportActions } from './useExportActions';
import { useMoveActions } from './useMoveActions';
import { useRenameActions } from './useRenameActions';

/** All actions on entries, in the order of the menu and the selection bar. */
export function useEntryActions(): GetEntryActions {
  const actionGetters = [
    useMoveActions(),
    useRenameActions(),
    useExportActions(),
    useDeleteActions(),
  ];
  return (entries) => actionGetters.flatMap((getActions) => getActions(entries));
}
