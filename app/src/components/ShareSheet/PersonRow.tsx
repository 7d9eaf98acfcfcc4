import type { Person } from '@hayloft/contract/shares';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Touchable } from '../Touchable';
import { styles } from './styles';

interface PersonRowProps {
  person: Person;
  /** Defaults to the username. */
  detail?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
  /** Makes the row pressable. */
  pressProps?: ComponentProps<typeof Touchable>;
}

export function PersonRow({
  person,
  detail = person.username,
  children,
  pressProps,
}: PersonRowProps): ReactElement {
  const row = (
    <View style={styles.personRow}>
      <Avatar name={person.displayName} />
      <View style={styles.personTexts}>
        <AppText variant="bodyStrong">{person.displayName}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={3}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
  return pressProps ? <Touchable {...pressProps}>{row}</Touchable> : row;
}
