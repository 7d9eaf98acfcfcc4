import type { SortField } from '@hayloft/contract/sorting';
import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { SORT_FIELD_TEXTS } from '@/constants/sorting';
import { TEXT_STYLES } from '@/constants/themes';
import { useFolderPrefs } from '@/hooks/entries/useFolderPrefs';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { ChoiceChips } from '../ChoiceChips';
import { Sheet } from '../Sheet';
import { styles } from './styles';

const FIELD_OPTIONS = Object.entries(SORT_FIELD_TEXTS).map(([field, { title }]) => ({
  value: field as SortField,
  label: title,
}));

export function SortSheet({ folderId }: { folderId: string }): ReactElement {
  const { colors, scheme } = useAppTheme();
  const [prefs, updatePrefs] = useFolderPrefs(folderId);
  const { fontFamily, fontSize } = TEXT_STYLES.label;
  const directionOptions = (['asc', 'desc'] as const).map((value) => ({
    value,
    label: SORT_FIELD_TEXTS[prefs.sortField][value],
  }));

  return (
    <Sheet title="Sort and view" subtitle="For this folder only">
      <SegmentedControl
        testID="view-switch"
        values={['List', 'Grid']}
        selectedIndex={prefs.view === 'list' ? 0 : 1}
        onChange={({ nativeEvent }) =>
          updatePrefs({ view: nativeEvent.selectedSegmentIndex === 0 ? 'list' : 'grid' })
        }
        appearance={scheme}
        backgroundColor={colors.surfaceVariant}
        tintColor={colors.accent}
        fontStyle={{ fontFamily, fontSize, color: colors.onSurfaceVariant }}
        activeFontStyle={{ fontFamily, fontSize, fontWeight: 'normal', color: colors.onAccent }}
        style={styles.viewSwitch}
      />
      <ChoiceChips
        title="Sort by"
        options={FIELD_OPTIONS}
        value={prefs.sortField}
        onChange={(sortField) => updatePrefs({ sortField })}
      />
      <ChoiceChips
        title="Order"
        options={directionOptions}
        value={prefs.sortDir}
        onChange={(sortDir) => updatePrefs({ sortDir })}
      />
    </Sheet>
  );
}
