import { memo, type ReactElement } from 'react';
import { getDisplayName } from '@/utils/formatting';
import { AppText } from '../AppText';
import { CardRow } from '../CardRow';
import { CheckMark } from '../CheckMark';
import { EntryThumbnail } from '../EntryThumbnail';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { getPressProps, type EntryItemProps } from './itemProps';
import { styles } from './styles';

export const EntryRow = memo(function EntryRow(props: EntryItemProps): ReactElement {
  const { entry, detail, isSelecting, isSelected, onToggle, onShowActions } = props;
  const name = getDisplayName(entry);
  const trailing = isSelecting ? (
    <Touchable aria-hidden onPress={() => onToggle(entry)} style={styles.rowCheckMark}>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  ) : (
    <IconButton
      icon="ellipsis-vertical"
      iconSize={18}
      color="onSurfaceVariant"
      label={`Actions for ${name}`}
      onPress={() => onShowActions(entry)}
    />
  );

  return (
    <CardRow
      leading={<EntryThumbnail entry={entry} />}
      title={name}
      trailing={trailing}
      isHighlighted={isSelected}
      pressProps={getPressProps(props)}
    >
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        {detail}
      </AppText>
    </CardRow>
  );
});
