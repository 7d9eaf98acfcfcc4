import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { getEntryLabels } from '@/services/labels/visibleLabels';
import { getDisplayName } from '@/utils/formatting';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { EntryThumbnail } from '../EntryThumbnail';
import { Icon } from '../Icon';
import { LabelDot } from '../LabelChip';
import { Touchable } from '../Touchable';
import { EntryMarks } from './EntryMarks';
import { getPressProps, MAX_VISIBLE_LABELS, type EntryItemProps } from './itemProps';
import { styles } from './styles';

export const EntryTile = memo(function EntryTile(props: EntryItemProps): ReactElement {
  const { entry, allLabels, isSelecting, isSelected, onShowActions } = props;
  const { colors } = useAppTheme();
  const name = getDisplayName(entry);
  const labels = getEntryLabels(entry, allLabels).slice(0, MAX_VISIBLE_LABELS);
  return (
    <View style={styles.tile}>
      <Touchable aria-label={name} {...getPressProps(props)} style={styles.tileContent}>
        <View>
          <EntryThumbnail entry={entry} size="100%" iconSize={44} />
          {isSelected && <View style={[styles.tileOutline, { borderColor: colors.accent }]} />}
        </View>
        <View style={styles.markedText}>
          {labels.map(({ id, color }) => (
            <LabelDot key={id} color={color} />
          ))}
          <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
            {name}
          </AppText>
          <EntryMarks entry={entry} />
        </View>
        {isSelecting && (
          <View style={styles.tileCorner}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <Touchable
          aria-label={`Actions for ${name}`}
          onPress={() => onShowActions(entry)}
          style={styles.tileCorner}
        >
          <View style={[styles.tileMenuIcon, { backgroundColor: colors.surface }]}>
            <Icon name="ellipsis-vertical" size={14} />
          </View>
        </Touchable>
      )}
    </View>
  );
});
