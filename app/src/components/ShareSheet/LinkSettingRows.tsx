import { hasLinkExpired, type Link, type LinkSettings } from '@hayloft/contract/links';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useToast } from '@/hooks/useToast';
import { getExpiryDay, toExpiresAt } from '@/services/shares/linkExpiry';
import { DatePickerDialog } from '../DatePickerDialog';
import { MenuSheet } from '../MenuSheet';
import { OptionRow } from '../OptionRow';
import { LinkPasswordDialog } from './LinkPasswordDialog';

const SUGGESTED_VALIDITY_DAYS = 7;

interface LinkSettingRowsProps {
  link: Link;
  onSave(settings: LinkSettings): Promise<void>;
}

export function LinkSettingRows({ link, onSave }: LinkSettingRowsProps): ReactElement {
  const { clock } = useDependencies().platform;
  const { showError } = useToast();
  const openOverlay = useOpenOverlay();
  const isOnline = useIsOnline();
  const expiryDay = link.expiresAt && getExpiryDay(link.expiresAt);
  const saveSettings = (settings: LinkSettings): Promise<void> => onSave(settings).catch(showError);

  function editExpiry(): void {
    const today = startOfDay(clock.getTime());
    openOverlay(
      <DatePickerDialog
        title="Last day of the link"
        initialDate={expiryDay ? max([expiryDay, today]) : addDays(today, SUGGESTED_VALIDITY_DAYS)}
        minimumDate={today}
        onPick={(date) => saveSettings({ expiresAt: toExpiresAt(date) })}
      />,
    );
  }

  function editPassword(): void {
    openOverlay(<LinkPasswordDialog onSubmit={(password) => onSave({ password })} />);
  }

  function openSettingMenu(title: string, editSetting: () => void, removal: LinkSettings): void {
    openOverlay(
      <MenuSheet
        title={title}
        actions={[
          { label: 'Change', icon: 'create-outline', onPress: editSetting },
          {
            label: 'Remove',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => saveSettings(removal),
          },
        ]}
      />,
    );
  }

  return (
    <>
      <OptionRow
        icon="calendar-outline"
        label={hasLinkExpired(link.expiresAt, clock.getTime()) ? 'Expired' : 'Expires'}
        description={expiryDay ? format(expiryDay, 'MMMM d, yyyy') : 'Never'}
        hasChevron
        isDisabled={!isOnline}
        onPress={
          expiryDay
            ? () => openSettingMenu('Expiry date', editExpiry, { expiresAt: null })
            : editExpiry
        }
      />
      <OptionRow
        icon="key-outline"
        label="Password"
        description={link.hasPassword ? 'Set' : 'Not set'}
        hasChevron
        isDisabled={!isOnline}
        onPress={
          link.hasPassword
            ? () => openSettingMenu('Link password', editPassword, { password: null })
            : editPassword
        }
      />
    </>
  );
}
