import type { GetEntryActions } from './EntryAction';
import { useConvertActions } from './useConvertActions';
import { useDeleteActions } from './useDeleteActions';
import { useDetailActions } from './useDetailActions';
import { useExportActions } from './useExportActions';
import { useLabelActions } from './useLabelActions';
import { useMoveActions } from './useMoveActions';
import { useOfflineActions } from './useOfflineActions';
import { useRenameActions } from './useRenameActions';
import { useShareActions } from './useShareActions';
import { useTranscribeActions } from './useTranscribeActions';

/** All actions on entries, in the order of the menu and the selection bar. */
export function useEntryActions(): GetEntryActions {
  const actionGetters = [
    useMoveActions(),
    useShareActions(),
    useLabelActions(),
    useOfflineActions(),
    useConvertActions(),
    useTranscribeActions(),
    useRenameActions(),
    useExportActions(),
    useDetailActions(),
    useDeleteActions(),
  ];
  return (entries, onComplete) =>
    actionGetters.flatMap((getActions) => getActions(entries, onComplete));
}
