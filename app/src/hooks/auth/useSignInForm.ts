import { useState } from 'react';
import { useStore } from 'zustand';
import { isConnectionError } from '@/api/ApiError';
import { UserFacingError } from '@/utils/errors';
import { useAsyncAction } from '../useAsyncAction';
import { useDependencies } from '../useDependencies';

interface SignInValues {
  address: string;
  username: string;
  password: string;
}

export interface SignInForm {
  values: SignInValues;
  /** Null until a supported server has answered at `values.address`. */
  serverUrl: string | null;
  expiryMessage: string | null;
  errorMessage: string | null;
  canRetry: boolean;
  isPending: boolean;
  setValues(changes: Partial<SignInValues>): void;
  changeServer(): void;
  submitForm(): void;
}

export function useSignInForm(): SignInForm {
  const { auth } = useDependencies();
  const expiry = useStore(auth.store, (state) => state.expiry);
  const [serverUrl, setServerUrl] = useState(expiry?.account?.serverUrl ?? null);
  const [values, setValues] = useState({
    address: serverUrl ?? '',
    username: expiry?.account?.username ?? '',
    password: '',
  });

  const submission = useAsyncAction(async () => {
    if (!serverUrl) {
      setServerUrl((await auth.connectToServer(values.address)).serverUrl);
    } else if (!values.username.trim() || !values.password) {
      throw new UserFacingError('Enter your username and password');
    } else {
      await auth.signIn(serverUrl, values.username, values.password);
    }
  });

  return {
    values,
    serverUrl,
    expiryMessage: expiry?.message ?? null,
    errorMessage: submission.errorMessage,
    canRetry: isConnectionError(submission.error),
    isPending: submission.isPending,
    setValues(changes) {
      submission.clearError();
      setValues((previousValues) => ({ ...previousValues, ...changes }));
    },
    changeServer() {
      submission.clearError();
      setValues({ ...values, password: '' });
      setServerUrl(null);
    },
    submitForm: () => void submission.runAction(),
  };
}
