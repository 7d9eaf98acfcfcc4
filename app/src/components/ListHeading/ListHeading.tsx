import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { styles } from './styles';

/** The title above a group of rows. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.heading}>
      {title}
    </AppText>
  );
}
