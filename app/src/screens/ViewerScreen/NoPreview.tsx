import type { FileEntry } from '@hayloft/contract/entries';
import { getFileKind } from '@hayloft/contract/fileTypes';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StatusMessage } from '@/components/StatusMessage';
import { FILE_KIND_APPEARANCES } from '@/constants/fileKinds';
import type { EntryAction } from '@/hooks/entryActions/EntryAction';
import { useExportActions } from '@/hooks/entryActions/useExportActions';
import { ActionButtons } from './ActionButtons';
import { styles } from './styles';

interface NoPreviewProps {
  entry: FileEntry;
  message: string;
  onRetry?(): void;
}

export function NoPreview({ entry, message, onRetry }: NoPreviewProps): ReactElement {
  const getExportActions = useExportActions();
  const retryActions: EntryAction[] = onRetry
    ? [{ label: 'Retry', icon: 'refresh', onPress: onRetry }]
    : [];
  return (
    <ScrollView contentContainerStyle={styles.centeredContent}>
      <View>
        <StatusMessage
          icon={FILE_KIND_APPEARANCES[getFileKind(entry.mime)].icon}
          title="No preview"
          message={message}
        />
        <ActionButtons actions={[...retryActions, ...getExportActions([entry])]} />
      </View>
    </ScrollView>
  );
}
