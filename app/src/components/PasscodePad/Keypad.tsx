import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useDependencies } from '@/hooks/useDependencies';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

const DIGIT_ROWS = ['123', '456', '789'];

export interface KeypadAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface KeypadProps {
  keySize: number;
  isDisabled: boolean;
  canDelete: boolean;
  action?: KeypadAction;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({
  keySize,
  isDisabled,
  canDelete,
  action,
  onDigit,
  onDelete,
}: KeypadProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useDependencies().platform;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  function enterDigit(digit: string): void {
    haptics.playSelectionTick();
    onDigit(digit);
  }

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => enterDigit(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <AppText variant="display" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {digit}
      </AppText>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }: KeypadAction, isEnabled = true) => (
    <Touchable
      aria-label={label}
      disabled={isDisabled || !isEnabled}
      onPress={() => onPress()}
      style={keyStyle}
    >
      <Icon name={icon} size={30} />
    </Touchable>
  );

  return (
    <View style={{ gap: keySize / 6 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.keyRow}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.keyRow}>
        {action ? renderIconKey(action) : <View style={keyStyle} />}
        {renderDigitKey('0')}
        {renderIconKey(
          { icon: 'backspace-outline', label: 'Delete last digit', onPress: onDelete },
          canDelete,
        )}
      </View>
    </View>
  );
}
