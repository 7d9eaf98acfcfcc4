import type { ReactElement } from 'react';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { useSession } from '@/hooks/useSession';
import { REAUTH_MINUTES, type ReauthMinutes } from '@/services/passcode/lockRules';
import { AppText } from '../AppText';
import { ChoiceChips } from '../ChoiceChips';
import { ErrorText } from '../ErrorText';
import { Sheet } from '../Sheet';

export function formatReauthTime(reauthMinutes: ReauthMinutes): string {
  return reauthMinutes === 0 ? 'Immediately' : `After ${reauthMinutes} min`;
}

const OPTIONS = REAUTH_MINUTES.map((value) => ({ value, label: formatReauthTime(value) }));

export function ReauthSheet({ value }: { value: ReauthMinutes }): ReactElement {
  const { passcodeLock } = useSession();
  const { runAction, errorMessage } = useOverlaySubmit((reauthMinutes: ReauthMinutes) =>
    passcodeLock.updateSettings({ reauthMinutes }),
  );

  return (
    <Sheet title="Ask for passcode">
      <ChoiceChips
        title="Counted from your last unlock"
        options={OPTIONS}
        value={value}
        onChange={runAction}
      />
      <ErrorText message={errorMessage} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        Hayloft asks when you open it, never while you use it. With Immediately, your drive stays
        open in the Files app for one minute after you unlock.
      </AppText>
    </Sheet>
  );
}
