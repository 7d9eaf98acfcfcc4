import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
      {queueSummary && (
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
