import type { ReactElement } from 'react';
import { useBiometricMethod } from '@/hooks/passcode/useBiometricMethod';
import { useSecurityPrefs } from '@/hooks/passcode/useSecurityPrefs';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { OptionRow } from '../OptionRow';
import { SectionCard } from '../SectionCard';
import { SwitchRow } from '../SwitchRow';
import { formatReauthTime, ReauthSheet } from './ReauthSheet';

export function PasscodeSettings(): ReactElement {
  const { passcodeLock, platform } = useSession();
  const prefs = useSecurityPrefs();
  const biometricMethod = useBiometricMethod();
  const { pushScreen } = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const { showError } = useToast();

  async function setUsesBiometrics(usesBiometrics: boolean): Promise<void> {
    if (usesBiometrics && !(await platform.biometrics.authenticateUser("Confirm that it's you")))
      return;
    await passcodeLock.updateSettings({ usesBiometrics });
  }

  return (
    <SectionCard title="Security">
      <SwitchRow
        icon="lock-closed-outline"
        label="Passcode"
        description="Locks Hayloft here and in the Files app"
        value={prefs !== null}
        onChange={() => pushScreen('Passcode', { action: prefs ? 'turnOff' : 'turnOn' })}
      />
      {prefs && (
        <>
          <OptionRow
            icon="timer-outline"
            label="Ask for passcode"
            description={formatReauthTime(prefs.reauthMinutes)}
            hasChevron
            onPress={() => openOverlay(<ReauthSheet value={prefs.reauthMinutes} />)}
          />
          {biometricMethod && (
            <SwitchRow
              {...biometricMethod}
              description="Your passcode still works"
              value={prefs.usesBiometrics}
              onChange={(value) => setUsesBiometrics(value).catch(showError)}
            />
          )}
          <OptionRow
            icon="keypad-outline"
            label="Change passcode"
            description="Needs your current passcode"
            hasChevron
            onPress={() => pushScreen('Passcode', { action: 'change' })}
          />
        </>
      )}
    </SectionCard>
  );
}
