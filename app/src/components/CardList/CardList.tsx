import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { SPACING } from '@/constants/themes';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  ref?: Ref<FlashListRef<Item>>;
  paddingHorizontal?: number;
}

/** The virtualized body of a screen, which scrolls clear of the tab bar. */
export function CardList<Item>({
  paddingHorizontal = SPACING.md,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { contentInset } = useTabBarLayout();
  return (
    <FlashList
      // The default would follow the first visible row after a sort, and hide new rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal, paddingBottom: contentInset }}
      {...listProps}
    />
  );
}
