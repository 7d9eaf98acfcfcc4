import type { FileEntry } from '@hayloft/contract/entries';
import type { Person } from '@hayloft/contract/shares';
import { useState, type ReactElement } from 'react';
import { getSheetSubtitle, getSingleEntry } from '@/hooks/entryActions/EntryAction';
import { useAccessSummaries } from '@/hooks/shares/useAccessSummaries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from '../Banner';
import { Sheet } from '../Sheet';
import { AccessList } from './AccessList';
import { InviteForm } from './InviteForm';
import { LinkCard } from './LinkCard';

interface ShareSheetProps {
  entries: FileEntry[];
  onShared?(): void;
}

export function ShareSheet({ entries, onShared }: ShareSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const access = useAccessSummaries(entries);
  const [invitees, setInvitees] = useState<Person[]>([]);
  const entry = getSingleEntry(entries);

  function handleShared(): void {
    access.reloadData();
    onShared?.();
  }

  return (
    <Sheet title="Share" subtitle={getSheetSubtitle(entries)} hasUnsavedInput={invitees.length > 0}>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="Sharing is unavailable offline." />
      )}
      <InviteForm
        entries={entries}
        invitees={invitees}
        onChangeInvitees={setInvitees}
        onShared={handleShared}
      />
      <AccessList access={access} entryCount={entries.length} />
      {entry && <LinkCard entry={entry} />}
    </Sheet>
  );
}
