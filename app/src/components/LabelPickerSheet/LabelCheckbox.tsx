import type { Label } from '@hayloft/contract/labels';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { LabelIcon } from '../LabelChip';
import { styles } from '../OptionRow/styles';
import { Touchable } from '../Touchable';

interface LabelCheckboxProps {
  label: Label;
  checkedState: boolean | 'mixed';
  onChange(isChecked: boolean): void;
}

export function LabelCheckbox({ label, checkedState, onChange }: LabelCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label.name}
      aria-checked={checkedState}
      onPress={() => onChange(checkedState !== true)}
      style={styles.row}
    >
      <LabelIcon color={label.color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label.name}</AppText>
        {checkedState === 'mixed' && (
          <AppText variant="caption" color="onSurfaceVariant">
            On some of these items
          </AppText>
        )}
      </View>
      <CheckMark isChecked={checkedState === true} />
    </Touchable>
  );
}
