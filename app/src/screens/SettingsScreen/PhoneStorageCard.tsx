import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorText } from '@/components/ErrorText';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { UsageBar } from '@/components/UsageBar';
import { useOfflineIndex } from '@/hooks/offline/useOfflineIndex';
import { usePhoneStorage } from '@/hooks/settings/usePhoneStorage';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { formatCount, formatSize } from '@/utils/formatting';

export function PhoneStorageCard(): ReactElement {
  const { prefsStore } = useSession().offlineFiles;
  const { pushScreen } = useAppNavigation();
  const { usage, clearing } = usePhoneStorage();
  const { fileCount, storedBytes } = useOfflineIndex(({ tree }) => tree.totals);
  const allowsMobileData = useStore(prefsStore, (prefs) => prefs.allowsMobileData);

  return (
    <SectionCard title="On this phone">
      {usage && (
        <UsageBar
          segments={[
            { label: 'Offline', sizeBytes: storedBytes, color: 'success' },
            { label: 'Cache', sizeBytes: usage.cacheBytes, color: 'accent' },
            { label: 'Free', sizeBytes: usage.freeBytes, color: 'outline' },
          ]}
        />
      )}
      <OptionRow
        icon="download-outline"
        label="Offline files"
        description={`${formatCount(fileCount, 'file')} · ${formatSize(storedBytes)}`}
        hasChevron
        onPress={() => pushScreen('OfflineFiles')}
      />
      <SwitchRow
        icon="cellular-outline"
        label="Use mobile data"
        description="Updates offline files without Wi-Fi"
        value={allowsMobileData}
        onChange={(value) => prefsStore.setState({ allowsMobileData: value })}
      />
      <OptionRow
        icon="layers-outline"
        label="Cache"
        description={
          usage ? `${formatSize(usage.cacheBytes)} · Offline files are kept` : 'Measuring…'
        }
        action={{
          label: 'Clear',
          accessibilityLabel: 'Clear cache',
          isBusy: clearing.isPending,
          onPress: clearing.runAction,
        }}
      />
      <ErrorText message={clearing.errorMessage} />
    </SectionCard>
  );
}
