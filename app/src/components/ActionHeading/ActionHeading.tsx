import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { styles } from './styles';

/** The title above a group of rows, beside the action that applies to the group. */
export function ActionHeading({
  title,
  action,
}: {
  title: string;
  action: ButtonProps;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
        {title}
      </AppText>
      <Button variant="text" {...action} />
    </View>
  );
}
