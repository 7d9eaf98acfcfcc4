import type { ReactElement } from 'react';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { useSession } from '@/hooks/useSession';
import { REAUTH_MINUTES, type ReauthMinutes } from '@/services/passcode/lockRules';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { RadioRows } from '../RadioRows';
import { SectionCard } from '../SectionCard';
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
      <SectionCard>
        <RadioRows
          label="Ask for passcode"
          options={OPTIONS}
          selectedValue={value}
          onChange={runAction}
        />
      </SectionCard>
      <ErrorText message={errorMessage} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        The time counts from your last unlock. Hayloft asks when you open it, never while you use
        it. With Immediately, your drive stays open in the Files app for one minute after you
        unlock.
      </AppText>
    </Sheet>
  );
}
