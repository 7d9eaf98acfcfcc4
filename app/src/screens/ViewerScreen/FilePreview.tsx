import type { FileEntry } from '@hayloft/contract/entries';
import { getPreviewType } from '@hayloft/contract/fileTypes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranscribeActions } from '@/hooks/entryActions/useTranscribeActions';
import { useDependencies } from '@/hooks/useDependencies';
import { ActionButtons } from './ActionButtons';
import { AudioPlayerView } from './AudioPlayerView';
import { NoPreview } from './NoPreview';
import { PreviewLoader } from './PreviewLoader';

/** The viewer's content for a file that is neither a photo nor a video. */
export function FilePreview({ entry }: { entry: FileEntry }): ReactElement {
  const { PageView } = useDependencies().platform.mediaViews;
  const getTranscribeActions = useTranscribeActions();
  const { bottom } = useSafeAreaInsets();
  const previewType = getPreviewType(entry.mime);
  return (
    <View style={{ flex: 1, paddingBottom: bottom }}>
      {previewType === 'page' && <PreviewLoader entry={entry} view={PageView} />}
      {previewType === 'audio' && (
        <>
          <PreviewLoader entry={entry} view={AudioPlayerView} />
          <ActionButtons actions={getTranscribeActions([entry])} />
        </>
      )}
      {previewType === null && (
        <NoPreview entry={entry} message="Hayloft can't show this type of file." />
      )}
    </View>
  );
}
