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
  title?: string;
  message: string;
  isError?: boolean;
  action?: ButtonProps;
}

export function Banner({ icon, title, message, isError, action }: BannerProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={20} color={isError ? 'danger' : 'accentText'} />
      <View accessible aria-live="polite" style={styles.texts}>
        {title !== undefined && (
          <AppText variant="label" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
            {title}
          </AppText>
        )}
        <AppText
          variant={title === undefined ? 'bodySmall' : 'caption'}
          color={isError ? 'danger' : 'onSurface'}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {message}
        </AppText>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}
