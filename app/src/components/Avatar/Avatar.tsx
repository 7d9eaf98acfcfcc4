import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { styles } from './styles';

/** Light in both themes, below `onAccent` text. */
const BACKGROUND_COLORS = ['#F6D7A7', '#C8E3F2', '#D3E6CB', '#F3CFD4', '#DED5F2', '#C5E8E1'];

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map(([firstCharacter]) => firstCharacter);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = BACKGROUND_COLORS[checksum % BACKGROUND_COLORS.length];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText variant="label" color="onAccent" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
