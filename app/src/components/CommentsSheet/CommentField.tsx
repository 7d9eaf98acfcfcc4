import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface CommentFieldProps {
  fileId: string;
  /** A rejection is shown below the field, which then keeps its text. */
  onSubmit(text: string): Promise<void>;
}

export function CommentField({ fileId, onSubmit }: CommentFieldProps): ReactElement {
  const { drafts } = useSession().commentCatalog;
  const [text, setText] = useState(drafts.get(fileId) ?? '');

  function changeText(newText: string): void {
    drafts.set(fileId, newText);
    setText(newText);
  }

  const { runAction, errorMessage } = useAsyncAction(async () => {
    await onSubmit(text);
    changeText('');
  });

  return (
    <TextField
      label="Add a comment"
      value={text}
      errorMessage={errorMessage}
      multiline
      onChangeText={changeText}
      trailing={
        <IconButton
          icon="send"
          label="Send comment"
          color="accentText"
          iconSize={20}
          isDisabled={text.trim() === ''}
          onPress={runAction}
        />
      }
    />
  );
}
