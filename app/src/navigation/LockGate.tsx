import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { OverlayHost } from '@/components/OverlayHost';
import { useSession } from '@/hooks/useSession';
import { OverlayStoreContext } from '@/providers/contexts';
import { LockScreen, PrivacyCover } from '@/screens/LockScreen';
import { createOverlayStore } from '@/stores/overlayStore';
import { logError } from '@/utils/errors';

interface LockGateProps {
  /** Stays mounted below the lock, so that the user returns to the same screen and input. */
  children: ReactNode;
  /** Mounted only while `children` are visible, because it announces or opens content. */
  unlockedContent: ReactNode;
}

/** Covers its content while the app is locked and, with a passcode set, while it is inactive. */
export function LockGate({ children, unlockedContent }: LockGateProps): ReactElement {
  const { passcodeLock, platform } = useSession();
  const { prefs, isLocked, isAppActive } = useStore(passcodeLock.store);
  const hasPasscode = prefs !== null;
  const isCovered = isLocked || (hasPasscode && !isAppActive);

  useEffect(() => {
    if (!hasPasscode) return undefined;
    platform.appSwitcher.setPreviewHidden(true).catch(logError);
    return () => void platform.appSwitcher.setPreviewHidden(false).catch(logError);
  }, [hasPasscode, platform]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[StyleSheet.absoluteFill, isCovered && styles.coveredContent]}
      >
        {children}
        {!isCovered && unlockedContent}
      </View>
      {isCovered && <TopLayer>{isLocked ? <LockRoot /> : <PrivacyCover />}</TopLayer>}
    </>
  );
}

/** On iOS, a presented system sheet lies above the app's root view, and can name a file. */
function TopLayer({ children }: { children: ReactNode }): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}

/** The session's dialogs lie below the lock screen, so it has an overlay stack of its own. */
function LockRoot(): ReactElement {
  const [overlayStore] = useState(createOverlayStore);
  return (
    <OverlayStoreContext value={overlayStore}>
      <OverlayHost>
        <LockScreen />
      </OverlayHost>
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({ coveredContent: { opacity: 0, pointerEvents: 'none' } });
