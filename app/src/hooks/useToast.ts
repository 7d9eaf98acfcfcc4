import { useMemo } from 'react';
import type { Toast } from '@/stores/toastStore';
import { getUserMessage } from '@/utils/errors';
import { useDependencies } from './useDependencies';

interface ToastControls {
  showToast(message: string, action?: Toast['action']): void;
  showError(error: unknown): void;
}

export function useToast(): ToastControls {
  const { toastStore } = useDependencies();
  return useMemo(
    () => ({
      showToast: (message, action) => toastStore.setState({ toast: { message, action } }),
      showError: (error) => toastStore.setState({ toast: { message: getUserMessage(error) } }),
    }),
    [toastStore],
  );
}
