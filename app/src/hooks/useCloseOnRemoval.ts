import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Leaves the screen once `hasItem` changes from true to false, and returns true from then on. */
export function useCloseOnRemoval(hasItem: boolean): boolean {
  const { goBack } = useAppNavigation();
  const isFocused = useIsFocused();
  const [hadItem, setHadItem] = useState(hasItem);
  if (hasItem && !hadItem) setHadItem(true);

  const isRemoved = hadItem && !hasItem;
  useEffect(() => {
    if (isRemoved && isFocused) goBack();
  }, [isRemoved, isFocused, goBack]);
  return isRemoved;
}
