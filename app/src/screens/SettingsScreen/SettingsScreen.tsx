import type { ReactElement } from 'react';
import { TabHeader } from '@/components/Header';
import { PasscodeSettings } from '@/components/PasscodeSettings';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { AccountCard } from './AccountCard';
import { DriveCard } from './DriveCard';
import { PhoneStorageCard } from './PhoneStorageCard';
import { ProfileCard } from './ProfileCard';
import { ThemeCard } from './ThemeCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <ProfileCard />
        <PasscodeSettings />
        <PhoneStorageCard />
        <DriveCard />
        <ThemeCard />
        <AccountCard />
      </ScrollContent>
    </Screen>
  );
}
