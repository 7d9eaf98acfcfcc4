import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useAppTheme, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { createStyles } from './styles';

export interface StatusMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** The empty or error state of a screen or a sheet. */
export function StatusMessage({ icon, title, message, action }: StatusMessageProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={36} color="accentText" />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="onSurfaceVariant" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function LoadingIndicator(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={colors.accentText} />
    </View>
  );
}
