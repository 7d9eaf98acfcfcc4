import type { GetEntryActions } from './EntryAction';

export function useConvertActions(): GetEntryActions {
  return () => [];
}
