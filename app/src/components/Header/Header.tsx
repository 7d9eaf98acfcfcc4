import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatNumber } from '@/utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { styles } from './styles';

interface HeaderProps {
  title?: string;
  /** The buttons at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <HeaderTitle variant="display" title={title} />
      {children}
    </View>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <HeaderTitle variant="title" title={title} />
      {children}
    </View>
  );
}

interface SelectionHeaderProps {
  selectedCount: number;
  onClear(): void;
  onSelectAll(): void;
}

export function SelectionHeader({
  selectedCount,
  onClear,
  onSelectAll,
}: SelectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Clear selection" onPress={onClear} />
      <HeaderTitle
        variant="title"
        title={`${formatNumber(selectedCount)} selected`}
        numberOfLines={2}
      />
      <Button variant="text" label="Select all" onPress={onSelectAll} />
    </View>
  );
}

function HeaderTitle({
  title,
  variant,
  numberOfLines = 1,
}: {
  title?: string;
  variant: 'display' | 'title';
  numberOfLines?: number;
}): ReactElement {
  return (
    <View style={styles.title}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant={variant}
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {title}
        </AppText>
      )}
    </View>
  );
}
