import { useState, type ReactElement } from 'react';
import { StackHeader } from '@/components/Header';
import { PasscodePad } from '@/components/PasscodePad';
import { Screen } from '@/components/Screen';
import { usePasscodeCheck } from '@/hooks/passcode/usePasscodeCheck';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/routes';
import { NewPasscodeForm } from './NewPasscodeForm';

const CONFIRMATIONS = {
  turnOn: 'Passcode turned on',
  change: 'Passcode changed',
  turnOff: 'Passcode turned off',
};

export function PasscodeScreen({ route }: ScreenProps<'Passcode'>): ReactElement {
  const { action } = route.params;
  const { passcodeLock } = useSession();
  const { goBack } = useAppNavigation();
  const { showToast } = useToast();
  const [isVerified, setIsVerified] = useState(() => !passcodeLock.store.getState().prefs);
  const padProps = usePasscodeCheck(() =>
    action === 'turnOff' ? finishAction(passcodeLock.removePasscode()) : setIsVerified(true),
  );

  async function finishAction(change: Promise<void>): Promise<void> {
    await change;
    showToast(CONFIRMATIONS[action]);
    goBack();
  }

  return (
    <Screen>
      <StackHeader title="Passcode" />
      {isVerified ? (
        <NewPasscodeForm
          onSubmit={(passcode) => finishAction(passcodeLock.setPasscode(passcode))}
        />
      ) : (
        <PasscodePad
          {...padProps}
          title="Enter your passcode"
          message={
            padProps.message ??
            (action === 'turnOff' ? 'This turns it off' : 'Then choose a new one')
          }
        />
      )}
    </Screen>
  );
}
