import { useState, type ReactElement } from 'react';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

interface NameDialogProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Receives the trimmed name. A rejection is shown below the field. */
  onSubmit(name: string): Promise<unknown>;
}

export function NameDialog({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
}: NameDialogProps): ReactElement {
  const [name, setName] = useState(initialName);
  const { runAction, isPending, errorMessage, clearError } = useOverlaySubmit(() =>
    onSubmit(name.trim()),
  );

  function changeName(text: string): void {
    clearError();
    setName(text);
  }

  return (
    <Dialog title={title} action={{ label: submitLabel, isBusy: isPending, onPress: runAction }}>
      <TextField
        label="Name"
        value={name}
        errorMessage={errorMessage}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={runAction}
      />
    </Dialog>
  );
}
