import { findConversionFormat } from '@hayloft/contract/conversion';
import { getFileKind, SUITE_FORMATS } from '@hayloft/contract/fileTypes';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FILE_KIND_APPEARANCES } from '@/constants/fileKinds';
import { useAppTheme } from '@/hooks/useThemedStyles';
import type { ConversionItem } from '@/services/jobs/ConversionBatch';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { styles } from './styles';

export function ConversionRow({ item }: { item: ConversionItem }): ReactElement | null {
  const { colors, scheme } = useAppTheme();
  const { source, status, error, warning } = item;
  const format = findConversionFormat(source.name);
  if (!format) return null;
  const target = FILE_KIND_APPEARANCES[getFileKind(SUITE_FORMATS[format.targetType].mime)];

  return (
    <View style={styles.row}>
      <IconTile name={target.icon} size={44} tint={target[scheme]} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {source.name}
        </AppText>
        <ErrorText message={error} />
        {warning !== null && <AppText variant="bodySmall">{warning}</AppText>}
        {error === null && warning === null && (
          <>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {format.title}
            </AppText>
            <View style={styles.target}>
              <Icon name="arrow-forward" size={14} color="accentText" />
              <AppText variant="label" color="accentText" style={styles.targetLabel}>
                {`Hayloft ${target.title}`}
              </AppText>
            </View>
          </>
        )}
      </View>
      {status === 'queued' && (
        <View accessible aria-label="Queued">
          <Icon name="time-outline" size={22} color="onSurfaceVariant" />
        </View>
      )}
      {status === 'running' && (
        <ActivityIndicator aria-label="Converting" color={colors.accentText} />
      )}
      {status === 'done' && (
        <View accessible aria-label="Converted">
          <Icon name="checkmark-circle" size={22} color="success" />
        </View>
      )}
    </View>
  );
}
