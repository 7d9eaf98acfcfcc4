import { SessionContext } from '@/providers/contexts';
import type { Session } from '@/services/createSession';
import { useRequiredContext } from './useRequiredContext';

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
