import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

interface CardRowProps {
  leading: ReactNode;
  title: string;
  /** The lines below the title. */
  children?: ReactNode;
  /** Buttons beside the pressable area, where a screen reader can reach them. */
  trailing?: ReactNode;
  /** When set, the row ends with a check mark, and is highlighted while checked. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  /** Makes the row pressable. */
  pressProps?: ComponentProps<typeof Touchable>;
}

export function CardRow({
  leading,
  title,
  children,
  trailing,
  isChecked,
  isHighlighted = isChecked,
  pressProps,
}: CardRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const wrapsTitle = useIsTextLarge();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="itemTitle"
          numberOfLines={wrapsTitle ? 3 : 1}
          // Android truncates in the middle only on a single line.
          ellipsizeMode={wrapsTitle ? 'tail' : 'middle'}
        >
          {title}
        </AppText>
        {children}
      </View>
      {isChecked !== undefined && (
        <View style={styles.checkMark}>
          <CheckMark isChecked={isChecked} />
        </View>
      )}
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
