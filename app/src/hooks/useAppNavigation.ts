import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { StackParamList } from '@/navigation/routes';

interface AppNavigation {
  pushScreen<Name extends keyof StackParamList>(
    name: Name,
    ...params: StackParamList[Name] extends undefined ? [] : [StackParamList[Name]]
  ): void;
  goBack(): void;
}

/** Works in screens, and in sheets and dialogs, where it acts on the focused screen's stack. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      pushScreen: (name, ...[params]) => navigation.dispatch(StackActions.push(name, params)),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
