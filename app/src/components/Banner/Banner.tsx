import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { createStyles } from './styles';

interface BannerProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  action?: ButtonProps;
}

export function Banner({ icon, message, isError, action }: BannerProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={20} color={isError ? 'danger' : 'accentText'} />
      <AppText
        variant="bodySmall"
        color={isError ? 'danger' : 'onSurface'}
        aria-live="polite"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}
