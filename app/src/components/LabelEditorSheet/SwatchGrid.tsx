import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LABEL_SWATCHES } from '@/constants/labelColors';
import { getContrastingColor } from '@/utils/labelColors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SectionCard } from '../SectionCard';
import { Touchable } from '../Touchable';
import { styles } from './styles';

interface SwatchGridProps {
  color: string | null;
  onChange(color: string): void;
}

export function SwatchGrid({ color, onChange }: SwatchGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.swatchField}>
      <AppText variant="label" color="onSurfaceVariant">
        Color
      </AppText>
      <SectionCard>
        <View style={styles.swatches}>
          {LABEL_SWATCHES.map((swatch) => (
            <Touchable
              key={swatch.color}
              role="radio"
              aria-label={swatch.name}
              aria-checked={swatch.color === color}
              onPress={() => onChange(swatch.color)}
              style={styles.swatchTarget}
            >
              <View style={[styles.swatch, { backgroundColor: swatch.color }]}>
                {swatch.color === color && (
                  <Icon name="checkmark" size={20} tint={getContrastingColor(swatch.color)} />
                )}
              </View>
            </Touchable>
          ))}
        </View>
      </SectionCard>
    </View>
  );
}
