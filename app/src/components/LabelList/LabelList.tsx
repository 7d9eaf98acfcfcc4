import type { Label } from '@hayloft/contract/labels';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { SPACING } from '@/constants/themes';
import { useLabelMenu } from '@/hooks/labels/useLabelMenu';
import { useLabelRevalidation, useLabels } from '@/hooks/labels/useLabels';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { formatCount } from '@/utils/formatting';
import { ActionsButton } from '../ActionsButton';
import { AppText } from '../AppText';
import { CardRow } from '../CardRow';
import { LabelIcon } from '../LabelChip';
import { LabelEditorSheet } from '../LabelEditorSheet';
import { ScrollContent } from '../ScrollContent';
import { StatusBanners } from '../StatusBanners';
import { EmptyLabelList } from './EmptyLabelList';

/** The body of a screen that lists the user's labels. */
export function LabelList({ onSelect }: { onSelect(label: Label): void }): ReactElement {
  const labels = useLabels();
  const showMenu = useLabelMenu();
  const openOverlay = useOpenOverlay();
  const { contentInset } = useTabBarLayout();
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
        <FlashList
          data={labels}
          keyExtractor={(label) => label.id}
          renderItem={renderLabel}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SPACING.md, paddingBottom: contentInset }}
        />
      )}
    </>
  );
}
