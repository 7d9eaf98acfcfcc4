import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useCloseOverlay } from './useOverlays';

/** Like `useAsyncAction`, and closes the enclosing sheet or dialog when `action` succeeds. */
export function useOverlaySubmit<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const closeOverlay = useCloseOverlay();
  return useAsyncAction(async (...actionArguments) => {
    await action(...actionArguments);
    closeOverlay();
  });
}
