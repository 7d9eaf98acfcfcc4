import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useDependencies } from '@/hooks/useDependencies';
import { useSession } from '@/hooks/useSession';
import { describeUnsentWork } from '@/services/settings/unsentWork';

const EXPLANATION =
  'Offline files and settings are removed from this app. Your photo library and synced folders stay on the phone.';

export function SignOutDialog(): ReactElement {
  const { auth } = useDependencies();
  const session = useSession();
  const [unsentWork] = useState(() => describeUnsentWork(session));
  const hasUnsentWork = unsentWork.length > 0;
  const warning = ['Not on your server yet:', ...unsentWork].join('\n• ');

  return (
    <ConfirmDialog
      isDestructive
      title="Sign out?"
      message={EXPLANATION}
      confirmLabel={hasUnsentWork ? 'Sign out anyway' : 'Sign out'}
      onConfirm={() => auth.signOut()}
    >
      {hasUnsentWork && <Banner isError icon="warning-outline" message={warning} />}
    </ConfirmDialog>
  );
}
