import type { FileEntry } from '@hayloft/contract/entries';
import { hasRole } from '@hayloft/contract/roles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEntryDetails } from '@/hooks/details/useEntryDetails';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getDisplayName } from '@/utils/formatting';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { EntryThumbnail } from '../EntryThumbnail';
import { RetryBanner } from '../RetryBanner';
import { Sheet } from '../Sheet';
import { LabelSection } from './LabelSection';
import { PropertyList } from './PropertyList';
import { styles } from './styles';
import { VersionHistory } from './VersionHistory';

export function DetailsSheet({ initialEntry }: { initialEntry: FileEntry }): ReactElement {
  const { entry, details } = useEntryDetails(initialEntry);
  const isOnline = useIsOnline();
  const hasHistory = !entry.isFolder && hasRole(entry.permission, 'editor');

  return (
    <Sheet title="Details">
      <View style={styles.row}>
        <EntryThumbnail entry={entry} />
        <AppText variant="itemTitle" selectable style={styles.fill}>
          {getDisplayName(entry)}
        </AppText>
      </View>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="More details load when you reconnect." />
      )}
      <RetryBanner error={details.error} onRetry={details.reloadData} />
      <PropertyList entry={entry} details={details} />
      <LabelSection entry={entry} />
      {isOnline && hasHistory && <VersionHistory file={entry} />}
    </Sheet>
  );
}
