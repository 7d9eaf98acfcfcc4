import { useStore } from 'zustand';
import { setLastSubTab } from '@/stores/uiStateStore';
import { useDependencies } from './useDependencies';

/** Returns the remembered sub-tab of `tab`, or else the first of `subTabs`, and its setter. */
export function useSubTab<SubTab extends string>(
  tab: string,
  subTabs: readonly [{ value: SubTab }, ...{ value: SubTab }[]],
): [SubTab, (subTab: SubTab) => void] {
  const { uiStateStore } = useDependencies();
  const storedValue = useStore(uiStateStore, (state) => state.lastSubTab[tab]);
  const { value } = subTabs.find((subTab) => subTab.value === storedValue) ?? subTabs[0];
  return [value, (subTab) => setLastSubTab(uiStateStore, tab, subTab)];
}
