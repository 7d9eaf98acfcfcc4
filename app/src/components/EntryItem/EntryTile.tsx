import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { getDisplayName } from '@/utils/formatting';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { EntryThumbnail } from '../EntryThumbnail';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { getPressProps, type EntryItemProps } from './itemProps';
import { styles } from './styles';

export const EntryTile = memo(function EntryTile(props: EntryItemProps): ReactElement {
  const { entry, isSelecting, isSelected, onShowActions } = props;
  const { colors } = useAppTheme();
  const name = getDisplayName(entry);
  return (
    <View style={styles.tile}>
      <Touchable aria-label={name} {...getPressProps(props)} style={styles.tileContent}>
        <View>
          <EntryThumbnail entry={entry} size="100%" iconSize={44} />
          {isSelected && <View style={[styles.tileOutline, { borderColor: colors.accent }]} />}
        </View>
        <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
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
