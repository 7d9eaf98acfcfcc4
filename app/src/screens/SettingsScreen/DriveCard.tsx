import { RETENTION_DAYS } from '@hayloft/contract/limits';
import type { ReactElement } from 'react';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { useQueueSummary } from '@/hooks/transfers/useQueueSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DriveCard(): ReactElement {
  const { pushScreen } = useAppNavigation();
  const queueSummary = useQueueSummary();
  return (
    <SectionCard title="Your drive">
      <OptionRow
        icon="swap-vertical"
        label="Transfers"
        description={queueSummary?.text ?? 'Uploads, downloads and waiting changes'}
        hasChevron
        onPress={() => pushScreen('Transfers')}
      />
      <OptionRow
        icon="pricetags-outline"
        label="Labels"
        description="Create, rename, recolor and delete"
        hasChevron
        onPress={() => pushScreen('LabelManager')}
      />
      <OptionRow
        icon="trash-outline"
        label="Trash"
        description={`Deleted files stay for ${RETENTION_DAYS} days`}
        hasChevron
        onPress={() => pushScreen('Trash')}
      />
    </SectionCard>
  );
}
