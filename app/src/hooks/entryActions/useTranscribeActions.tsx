import type { GetEntryActions } from './EntryAction';

export function useTranscribeActions(): GetEntryActions {
  return () => [];
}
