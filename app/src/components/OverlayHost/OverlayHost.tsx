import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOverlayStore } from '@/hooks/useOverlays';
import { OverlayIdContext } from '@/providers/contexts';

/** Stacks the open sheets and dialogs above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useStore(useOverlayStore(), (state) => state.overlays);
  return (
    <>
      <View collapsable={false} style={StyleSheet.absoluteFill} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(({ id, element }, index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < overlays.length - 1}
        >
          <OverlayIdContext value={id}>{element}</OverlayIdContext>
        </View>
      ))}
    </>
  );
}
