import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useQueueSummary } from '@/hooks/transfers/useQueueSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConnectionError } from '@/hooks/useConnectionError';
import { useSession } from '@/hooks/useSession';
import { Banner } from '../Banner';
import { styles } from './styles';

interface StatusBannersProps {
  /** What being offline means on this screen. */
  offlineMessage?: string;
  /** Further banners. */
  children?: ReactNode;
}

/** Reports a lost connection, and unfinished transfers and writes. */
export function StatusBanners({
  offlineMessage = 'Upload and share are unavailable.',
  children,
}: StatusBannersProps): ReactElement {
  const { connection } = useSession();
  const { pushScreen } = useAppNavigation();
  const { isOnline, networkType } = useStore(connection.store);
  const connectionError = useConnectionError();
  const connectionCheck = useAsyncAction(() => connection.checkConnection());
  const queueSummary = useQueueSummary();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasNetwork = networkType !== 'none';
  const retryAction = {
    label: 'Retry',
    accessibilityLabel: 'Retry connection',
    isBusy: connectionCheck.isPending,
    onPress: connectionCheck.runAction,
  };

  return (
    <View style={styles.banners}>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={connectionError ?? "You're offline"}
          message={offlineMessage}
          action={hasNetwork ? retryAction : undefined}
        />
      )}
      {/* Above the keyboard of a small phone, a second banner leaves no room for the list. */}
      {queueSummary && !isKeyboardVisible && (
        <Banner
          icon={queueSummary.hasFailures ? 'alert-circle-outline' : 'swap-vertical'}
          message={queueSummary.text}
          isError={queueSummary.hasFailures}
          action={{
            label: 'View',
            accessibilityLabel: 'View transfers',
            onPress: () => pushScreen('Transfers'),
          }}
        />
      )}
      {children}
    </View>
  );
}
