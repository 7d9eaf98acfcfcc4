import type { ReactElement, ReactNode } from 'react';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { ErrorText } from '../ErrorText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** Shown above `message`. */
  children?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): Promise<unknown>;
}

export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  isDestructive,
  onConfirm,
}: ConfirmDialogProps): ReactElement {
  const { runAction, isPending, errorMessage } = useOverlaySubmit(onConfirm);
  return (
    <Dialog
      title={title}
      action={{
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        isBusy: isPending,
        onPress: runAction,
      }}
    >
      {children}
      <AppText color="onSurfaceVariant">{message}</AppText>
      <ErrorText message={errorMessage} />
    </Dialog>
  );
}
