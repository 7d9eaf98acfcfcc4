import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Calls `listener`, which is memoized, each time the screen gains the focus after it has mounted. */
export function useRefocusListener(listener: () => unknown): void {
  // Undefined in a sheet.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!navigation) return undefined;
    // A screen that mounts with the focus also gets a focus event.
    let isFocused = navigation.isFocused();
    const removeBlurListener = navigation.addListener('blur', () => {
      isFocused = false;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (!isFocused) listener();
      isFocused = true;
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [listener, navigation]);
}
