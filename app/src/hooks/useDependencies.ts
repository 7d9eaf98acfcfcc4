import { DependenciesContext } from '@/providers/contexts';
import type { Dependencies } from '@/services/createDependencies';
import { useRequiredContext } from './useRequiredContext';

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
