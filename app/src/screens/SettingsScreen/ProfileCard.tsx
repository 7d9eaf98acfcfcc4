import type { StorageUsage } from '@hayloft/contract/account';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { UsageBar, type UsageSegment } from '@/components/UsageBar';
import { useServerStorage } from '@/hooks/settings/useServerStorage';
import { useSession } from '@/hooks/useSession';
import { styles } from './styles';

export function ProfileCard(): ReactElement {
  const { account } = useSession();
  const { data: usage, isLoading } = useServerStorage();
  return (
    <SectionCard>
      <OptionRow
        icon="person-outline"
        label={account.displayName}
        description={`Signed in as ${account.username}`}
      />
      <OptionRow
        icon="server-outline"
        label={account.serverUrl.replace(/^https:\/\//, '')}
        description={`Server version ${account.serverVersion}`}
      />
      {usage ? (
        <UsageBar segments={listSegments(usage)} />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
          {isLoading ? 'Checking storage…' : 'Storage use shows when your server can be reached.'}
        </AppText>
      )}
    </SectionCard>
  );
}

function listSegments({ usedBytes, freeBytes, totalBytes }: StorageUsage): UsageSegment[] {
  return [
    { label: 'Your files', sizeBytes: usedBytes, color: 'accent' },
    {
      label: 'Other',
      sizeBytes: Math.max(totalBytes - freeBytes - usedBytes, 0),
      color: 'onSurfaceVariant',
    },
    { label: 'Free', sizeBytes: freeBytes, color: 'outline' },
  ];
}
