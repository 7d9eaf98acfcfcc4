import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import type { StackParamList } from '@/navigation/routes';

interface AppNavigation {
  /** Does nothing when that screen is already shown with the same `params`, as after a double tap. */
  pushScreen<Name extends keyof StackParamList>(
    name: Name,
    ...params: StackParamList[Name] extends undefined ? [] : [StackParamList[Name]]
  ): void;
  goBack(): void;
}

/** Works in screens, and in sheets and dialogs, where it acts on the focused screen's stack. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  return useMemo(
    () => ({
      pushScreen(name, ...[params]) {
        const route = container?.getCurrentRoute();
        if (route?.name === name && JSON.stringify(route.params) === JSON.stringify(params)) return;
        navigation.dispatch(StackActions.push(name, params));
      },
      goBack: () => navigation.goBack(),
    }),
    [navigation, container],
  );
}
