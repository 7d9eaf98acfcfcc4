import type { FileEntry } from '@hayloft/contract/entries';
import type { FileVersion } from '@hayloft/contract/fileVersions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useVersionActions } from '@/hooks/details/useVersionActions';
import { formatSize } from '@/utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { formatTimestamp } from './detailTexts';
import { styles } from './styles';

export function VersionRow({
  file,
  version,
}: {
  file: FileEntry;
  version: FileVersion;
}): ReactElement {
  const { downloadVersion, confirmRestore } = useVersionActions(file, version);
  const timestamp = formatTimestamp(version.createdAt);
  const versionName = version.isCurrent ? 'current version' : `version of ${timestamp}`;
  return (
    <View style={styles.version}>
      <View accessible style={styles.fill}>
        <AppText variant="label">{timestamp}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {version.authorName} · {formatSize(version.sizeBytes)}
        </AppText>
        {version.isCurrent && (
          <AppText variant="captionStrong" color="success">
            Current
          </AppText>
        )}
      </View>
      {!version.isCurrent && (
        <Button
          variant="text"
          label="Restore"
          accessibilityLabel={`Restore ${versionName}`}
          onPress={confirmRestore}
        />
      )}
      <IconButton
        icon="cloud-download-outline"
        iconSize={20}
        label={`Download ${versionName}`}
        onPress={downloadVersion}
      />
    </View>
  );
}
