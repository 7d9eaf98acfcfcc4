import type { EntryDetails } from '@hayloft/contract/details';
import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROLE_LABELS } from '@/constants/roleLabels';
import type { RequestState } from '@/hooks/useRequest';
import { formatSize } from '@/utils/formatting';
import { AppText } from '../AppText';
import { SectionCard } from '../SectionCard';
import { describeContents, describeType, formatTimestamp } from './detailTexts';
import { styles } from './styles';

interface PropertyListProps {
  entry: FileEntry;
  details: RequestState<EntryDetails>;
}

function describeLocation({ entry, ancestors }: EntryDetails): string {
  if (ancestors.length > 0) return ancestors.map((ancestor) => ancestor.name).join(' › ');
  return entry.id === entry.ownerId ? 'Team Folders' : 'Shared with me';
}

/** Omits what only the server knows when the request for it has failed. */
export function PropertyList({
  entry,
  details: { data, isLoading },
}: PropertyListProps): ReactElement {
  const properties = {
    Type: describeType(entry),
    Size: entry.isFolder
      ? data?.contents && describeContents(data.contents)
      : formatSize(entry.sizeBytes),
    Location: data && describeLocation(data),
    Owner: data && (data.ownerName ?? 'A team'),
    'Your role': ROLE_LABELS[entry.permission],
    Modified: formatTimestamp(entry.modifiedAt),
    Added: data && formatTimestamp(data.createdAt),
  };

  return (
    <SectionCard>
      {Object.entries(properties)
        .filter(([, value]) => value || isLoading)
        .map(([name, value]) => (
          <View key={name} accessible style={styles.property}>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {name}
            </AppText>
            <AppText variant="label" style={styles.propertyValue}>
              {value ?? '…'}
            </AppText>
          </View>
        ))}
    </SectionCard>
  );
}
