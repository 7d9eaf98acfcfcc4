import { useState } from 'react';
import { UserFacingError } from '@/utils/errors';
import type { Server } from '@/services/auth/Account';
import { useAsyncAction } from '../useAsyncAction';
import { useDependencies } from '../useDependencies';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface AddressValues {
  address: string;
  password: string;
}

interface ServerAddressForm {
  values: AddressValues;
  addressError: string | null;
  passwordError: string | null;
  isPending: boolean;
  setValues(changes: Partial<AddressValues>): void;
  submitForm(): void;
}

export function useServerAddressForm(): ServerAddressForm {
  const { auth } = useDependencies();
  const { account } = useSession();
  const { showToast } = useToast();
  const [values, setValues] = useState({ address: account.serverUrl, password: '' });

  const signIn = useAsyncAction(async (server: Server) => {
    if (!values.password) throw new UserFacingError('Enter your password');
    await auth.changeServerAddress(server, values.password);
    showToast('Server address changed');
  });
  const connection = useAsyncAction(async () => {
    signIn.clearError();
    await signIn.runAction(await auth.connectToCurrentServer(values.address));
  });

  return {
    values,
    addressError: connection.errorMessage,
    passwordError: signIn.errorMessage,
    isPending: connection.isPending,
    setValues(changes) {
      connection.clearError();
      signIn.clearError();
      setValues((previousValues) => ({ ...previousValues, ...changes }));
    },
    submitForm: () => void connection.runAction(),
  };
}
