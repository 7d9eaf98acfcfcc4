import type { Label } from '@hayloft/contract/labels';
import type { ReactElement } from 'react';
import { useLabelMenu } from '@/hooks/labels/useLabelMenu';
import { useLabelRevalidation, useLabels } from '@/hooks/labels/useLabels';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSession } from '@/hooks/useSession';
import { formatCount } from '@/utils/formatting';
import { ActionsButton } from '../ActionsButton';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { CardRow } from '../CardRow';
import { LabelIcon } from '../LabelChip';
import { LabelEditorSheet } from '../LabelEditorSheet';
import { ScrollContent } from '../ScrollContent';
import { StatusBanners } from '../StatusBanners';
import { EmptyLabelList } from './EmptyLabelList';

/** The body of a screen that lists the user's labels. */
export function LabelList({ onSelect }: { onSelect(label: Label): void }): ReactElement {
  const { labelCatalog } = useSession();
  const labels = useLabels();
  const showMenu = useLabelMenu();
  const openOverlay = useOpenOverlay();
  const refreshControl = useRefreshControl(() => labelCatalog.refreshLabels());
  useLabelRevalidation();

  function renderLabel({ item: label }: { item: Label }): ReactElement {
    const detail = formatCount(label.entryCount, 'item');
    return (
      <CardRow
        leading={<LabelIcon color={label.color} size={48} />}
        title={label.name}
        trailing={<ActionsButton name={label.name} onPress={() => showMenu(label)} />}
        pressProps={{ accessibilityHint: detail, onPress: () => onSelect(label) }}
      >
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      </CardRow>
    );
  }

  return (
    <>
      <StatusBanners offlineMessage="Changes to labels are sent when you reconnect." />
      {labels.length === 0 ? (
        <ScrollContent>
          <EmptyLabelList onCreate={() => openOverlay(<LabelEditorSheet />)} />
        </ScrollContent>
      ) : (
        <CardList
          data={labels}
          keyExtractor={(label) => label.id}
          renderItem={renderLabel}
          refreshControl={refreshControl}
        />
      )}
    </>
  );
}
