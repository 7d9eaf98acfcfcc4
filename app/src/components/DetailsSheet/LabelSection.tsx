import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLabels } from '@/hooks/labels/useLabels';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { getEntryLabels } from '@/services/labels/visibleLabels';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LabelChips } from '../LabelChip';
import { LabelPickerSheet } from '../LabelPickerSheet';
import { SectionCard } from '../SectionCard';
import { styles } from './styles';

export function LabelSection({ entry }: { entry: FileEntry }): ReactElement {
  const openOverlay = useOpenOverlay();
  const labels = getEntryLabels(entry, useLabels());
  return (
    <SectionCard>
      <View style={styles.row}>
        <View style={styles.fill}>
          <LabelChips labels={labels} />
          {labels.length === 0 && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              No labels
            </AppText>
          )}
        </View>
        <Button
          variant="text"
          label="Edit labels"
          onPress={() => openOverlay(<LabelPickerSheet entries={[entry]} />)}
        />
      </View>
    </SectionCard>
  );
}
