import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

interface CardRowProps {
  leading: ReactNode;
  title: string;
  /** The lines below the title. */
  children?: ReactNode;
  /** Buttons beside the pressable area, where a screen reader can reach them. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
  /** Makes the row pressable. */
  pressProps?: ComponentProps<typeof Touchable>;
}

export function CardRow({
  leading,
  title,
  children,
  trailing,
  isHighlighted,
  pressProps,
}: CardRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="itemTitle" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        {children}
      </View>
    </>
  );

  return (
    <View style={[styles.card, isHighlighted && styles.highlightedCard]}>
      {pressProps ? (
        <Touchable aria-label={title} {...pressProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
