import { RETENTION_DAYS } from '@hayloft/contract/limits';
import type { TrashedEntry } from '@hayloft/contract/trash';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EntryBrowser } from '@/components/EntryBrowser';
import { StackHeader } from '@/components/Header';
import { useTrashedEntryActions } from '@/hooks/trash/useTrashedEntryActions';
import { useTrashList } from '@/hooks/trash/useTrashList';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/formatting';

/** Returns a line such as "12 days left · From Taxes · Deleted by Mara". */
function describeDeletion(
  { parentName, trashedByName, trashedAt }: TrashedEntry,
  nowMs: number,
): string {
  const remainingDays = RETENTION_DAYS - differenceInDays(nowMs, trashedAt);
  const remainingTime =
    remainingDays > 1 ? `${formatCount(remainingDays, 'day')} left` : 'Last day';
  const parts = [remainingTime, `From ${parentName}`];
  if (trashedByName) parts.push(`Deleted by ${trashedByName}`);
  return parts.join(' · ');
}

export function TrashScreen(): ReactElement {
  const { trashCatalog, platform } = useSession();
  const { showToast } = useToast();
  const openOverlay = useOpenOverlay();
  const isOnline = useIsOnline();
  const list = useTrashList();
  const getActions = useTrashedEntryActions();
  const newestEntry = list.entries?.[0];

  function confirmEmptying(trashedUntil: string): void {
    openOverlay(
      <ConfirmDialog
        isDestructive
        title="Empty the trash?"
        message="Everything in it is deleted forever. You won't be able to restore it."
        confirmLabel="Delete all"
        onConfirm={() =>
          trashCatalog.emptyTrash(trashedUntil).then(() => showToast('Trash emptied'))
        }
      />,
    );
  }

  return (
    <EntryBrowser
      list={list}
      canOpenEntries={false}
      getActions={getActions}
      getDetail={(entry: TrashedEntry) => describeDeletion(entry, platform.clock.getTime())}
      offlineMessage="Delete forever is unavailable."
      header={
        <StackHeader title="Trash">
          {newestEntry && (
            <Button
              variant="text"
              label="Empty trash"
              isDisabled={!isOnline}
              onPress={() => confirmEmptying(newestEntry.trashedAt)}
            />
          )}
        </StackHeader>
      }
      emptyState={{
        icon: 'trash-outline',
        title: 'The trash is empty',
        message: `What you delete stays here for ${RETENTION_DAYS} days, in case you want it back.`,
      }}
    />
  );
}
