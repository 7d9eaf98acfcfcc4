import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../useAppNavigation';

/** Leaves the screen once `hasEntry` changes from true to false, and returns true from then on. */
export function useCloseOnRemoval(hasEntry: boolean): boolean {
  const { goBack } = useAppNavigation();
  const isFocused = useIsFocused();
  const [hadEntry, setHadEntry] = useState(hasEntry);
  if (hasEntry && !hadEntry) setHadEntry(true);

  const isRemoved = hadEntry && !hasEntry;
  useEffect(() => {
    if (isRemoved && isFocused) goBack();
  }, [isRemoved, isFocused, goBack]);
  return isRemoved;
}
