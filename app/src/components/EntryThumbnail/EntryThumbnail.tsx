import type { FileEntry } from '@hayloft/contract/entries';
import {
  findSuiteFormat,
  getFileKind,
  isDocument,
  type FileKind,
} from '@hayloft/contract/fileTypes';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FILE_KIND_APPEARANCES } from '@/constants/fileKinds';
import type { IconName } from '@/constants/icons';
import { useThumbnailSource } from '@/hooks/entries/useThumbnailSource';
import { useAppTheme, useThemedStyles } from '@/hooks/useThemedStyles';
import { Icon } from '../Icon';
import { createStyles } from './styles';

/** A suite file has the filled variant of its kind's icon. */
const SUITE_ICONS: Partial<Record<FileKind, IconName>> = {
  document: 'document-text',
  spreadsheet: 'grid',
  presentation: 'easel',
};

interface EntryThumbnailProps {
  entry: FileEntry;
  /** `100%` fills a grid tile. Only a tile is large enough for a document's first page. */
  size?: number | '100%';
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
  const [loadedUri, setLoadedUri] = useState<string>();
  const kind = getFileKind(entry.mime);
  const appearance = FILE_KIND_APPEARANCES[kind];
  const icon = (findSuiteFormat(entry.mime) && SUITE_ICONS[kind]) ?? appearance.icon;
  const isPage = isDocument(entry.mime);

  return (
    <View aria-hidden style={[styles.thumbnail, { width: size }]}>
      <Icon name={icon} size={iconSize} tint={appearance[scheme]} />
      {source && (!isPage || size === '100%') && (
        <Image
          source={source}
          recyclingKey={entry.id}
          cachePolicy="memory-disk"
          contentPosition={isPage ? 'top left' : 'center'}
          onLoad={kind === 'image' ? undefined : () => setLoadedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && source.uri === loadedUri && (
        <View style={[styles.overlay, isPage && styles.pageBorder]}>
          <View style={styles.badge}>
            <Icon name={isPage ? icon : 'play'} size={iconSize / 2.4} tint={appearance[scheme]} />
          </View>
        </View>
      )}
    </View>
  );
}
