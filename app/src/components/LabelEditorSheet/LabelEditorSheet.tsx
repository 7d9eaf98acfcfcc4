import type { Label } from '@hayloft/contract/labels';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LABEL_SWATCHES } from '@/constants/labelColors';
import { useLabels } from '@/hooks/labels/useLabels';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { parseHexColor } from '@/utils/labelColors';
import { Button } from '../Button';
import { LabelChip } from '../LabelChip';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { styles } from './styles';
import { SwatchGrid } from './SwatchGrid';

interface LabelEditorSheetProps {
  /** Without it, the sheet creates a label. */
  label?: Label;
  /** Replaces the toast that confirms a new label. */
  onCreated?(label: Label): void;
}

function findUnusedColor(labels: Label[]): string {
  const swatch = LABEL_SWATCHES.find(({ color }) => labels.every((label) => label.color !== color));
  return (swatch ?? LABEL_SWATCHES[0]).color;
}

export function LabelEditorSheet({ label, onCreated }: LabelEditorSheetProps): ReactElement {
  const { labelCommands } = useSession();
  const { showToast } = useToast();
  const labels = useLabels();
  const initialFields = label ?? { name: '', color: findUnusedColor(labels) };
  const [name, setName] = useState(initialFields.name);
  const [colorText, setColorText] = useState(initialFields.color);
  const color = parseHexColor(colorText);

  const submission = useOverlaySubmit(async (validColor: string) => {
    const fields = { name, color: validColor };
    if (label) {
      await labelCommands.updateLabel(label, fields);
      showToast('Label saved');
      return;
    }
    const newLabel = await labelCommands.createLabel(fields);
    if (onCreated) onCreated(newLabel);
    else showToast(`Created label “${newLabel.name}”`);
  });

  function submitForm(): void {
    if (color) void submission.runAction(color);
  }

  function changeName(text: string): void {
    submission.clearError();
    setName(text);
  }

  return (
    <Sheet
      title={label ? 'Edit label' : 'New label'}
      subtitle="Only you see your labels"
      hasUnsavedInput={name !== initialFields.name || colorText !== initialFields.color}
    >
      <TextField
        label="Name"
        value={name}
        errorMessage={submission.errorMessage}
        returnKeyType="done"
        onChangeText={changeName}
        trailing={
          <View aria-hidden style={styles.preview}>
            <LabelChip name={name.trim() || 'Label'} color={color ?? initialFields.color} />
          </View>
        }
      />
      <SwatchGrid color={color} onChange={setColorText} />
      <TextField
        label="Custom color"
        value={colorText}
        errorMessage={color ? null : 'Enter a hex color, such as #4A96CF'}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setColorText}
      />
      <Button
        label={label ? 'Save' : 'Create label'}
        isDisabled={!color}
        isBusy={submission.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
