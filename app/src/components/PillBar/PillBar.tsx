import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

/** The floating bar at the bottom of the screen. It holds the tabs, or the selection's actions. */
export function PillBar({
  role,
  children,
}: {
  role: 'tablist' | 'toolbar';
  children: ReactNode;
}): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { bottomOffset } = useTabBarLayout();
  return (
    <View style={[styles.container, { bottom: bottomOffset }]}>
      <View role={role} style={styles.bar}>
        {children}
      </View>
    </View>
  );
}

interface PillBarItemProps {
  role: 'tab' | 'button';
  label: string;
  shortLabel?: string;
  icon: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function PillBarItem({
  role,
  label,
  shortLabel = label,
  icon,
  isSelected,
  isDisabled,
  onPress,
}: PillBarItemProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'accentText' : 'onSurfaceVariant';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.item, role === 'tab' && styles.tab]}
    >
      {isSelected && <View style={styles.marker} />}
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {shortLabel}
      </AppText>
    </Touchable>
  );
}
