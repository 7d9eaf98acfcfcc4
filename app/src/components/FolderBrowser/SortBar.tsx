import type { ReactElement } from 'react';
import { SORT_FIELD_TEXTS } from '@/constants/sorting';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import type { EntryListState } from '@/hooks/entries/useEntryList';
import { useFolderPrefs } from '@/hooks/entries/useFolderPrefs';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { formatCount } from '@/utils/formatting';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { SortSheet } from './SortSheet';
import { styles } from './styles';

export function SortBar({
  folderId,
  list,
}: {
  folderId: string;
  list: EntryListState;
}): ReactElement | null {
  const [{ sortField, sortDir }] = useFolderPrefs(folderId);
  const openOverlay = useOpenOverlay();
  const texts = SORT_FIELD_TEXTS[sortField];
  if (!list.entries?.length) return null;

  return (
    <Touchable
      aria-label="Sort and view"
      accessibilityHint={`${texts.title}, ${texts[sortDir]}`}
      onPress={() => openOverlay(<SortSheet folderId={folderId} />)}
      style={styles.sortBar}
    >
      <AppText
        variant="label"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {texts.title}
      </AppText>
      <Icon
        name={sortDir === 'asc' ? 'arrow-up' : 'arrow-down'}
        size={14}
        color="onSurfaceVariant"
      />
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.entryCount}
      >{`${list.hasMore ? 'Over ' : ''}${formatCount(list.entries.length, 'item')}`}</AppText>
      <Icon name="options-outline" size={20} color="onSurfaceVariant" />
    </Touchable>
  );
}
