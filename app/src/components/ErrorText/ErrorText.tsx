import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '../AppText';

export function ErrorText({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="bodySmall" color="danger" role="alert">
      {message}
    </AppText>
  );
}
