import type { FileEntry } from '@hayloft/contract/entries';
import { getFileKind } from '@hayloft/contract/fileTypes';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { FILE_KIND_APPEARANCES } from '@/constants/fileKinds';
import { useThumbnailSource } from '@/hooks/entries/useThumbnailSource';
import { useAppTheme, useThemedStyles } from '@/hooks/useThemedStyles';
import { Icon } from '../Icon';
import { createStyles } from './styles';

interface EntryThumbnailProps {
  entry: FileEntry;
  size?: DimensionValue;
  iconSize?: number;
}

/** The type icon, which the thumbnail covers once it has loaded. */
export function EntryThumbnail({
  entry,
  size = 48,
  iconSize = 26,
}: EntryThumbnailProps): ReactElement {
  const { scheme } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const source = useThumbnailSource(entry);
  const appearance = FILE_KIND_APPEARANCES[getFileKind(entry.mime)];
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size }]}>
      <Icon name={appearance.icon} size={iconSize} tint={appearance[scheme]} />
      {source && (
        <Image
          source={source}
          recyclingKey={entry.id}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
