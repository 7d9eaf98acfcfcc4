import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getEntryLabels } from '@/services/labels/visibleLabels';
import { getDisplayName } from '@/utils/formatting';
import { ActionsButton } from '../ActionsButton';
import { AppText } from '../AppText';
import { CardRow } from '../CardRow';
import { EntryThumbnail } from '../EntryThumbnail';
import { LabelChips } from '../LabelChip';
import { EntryMarks } from './EntryMarks';
import { getPressProps, MAX_VISIBLE_LABELS, type EntryItemProps } from './itemProps';
import { styles } from './styles';

export const EntryRow = memo(function EntryRow(props: EntryItemProps): ReactElement {
  const { entry, detail, allLabels, isSelecting, isSelected, onShowActions } = props;
  const name = getDisplayName(entry);

  return (
    <CardRow
      leading={<EntryThumbnail entry={entry} />}
      title={name}
      trailing={!isSelecting && <ActionsButton name={name} onPress={() => onShowActions(entry)} />}
      isChecked={isSelecting ? isSelected : undefined}
      pressProps={getPressProps(props)}
    >
      <View style={styles.markedText}>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={3} style={styles.text}>
          {detail}
        </AppText>
        <EntryMarks entry={entry} />
      </View>
      <LabelChips labels={getEntryLabels(entry, allLabels)} maxCount={MAX_VISIBLE_LABELS} />
    </CardRow>
  );
});
