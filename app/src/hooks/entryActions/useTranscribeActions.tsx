import { getFileKind } from '@hayloft/contract/fileTypes';
import { useAppNavigation } from '../useAppNavigation';
import { getSingleEntry, type GetEntryActions } from './EntryAction';

export function useTranscribeActions(): GetEntryActions {
  const { pushScreen } = useAppNavigation();
  return (entries) => {
    const recording = getSingleEntry(entries);
    if (!recording || getFileKind(recording.mime) !== 'audio') return [];
    return [
      {
        label: 'Transcribe',
        icon: 'text-outline',
        requiresConnection: true,
        onPress: () => pushScreen('Transcription', { recording }),
      },
    ];
  };
}
