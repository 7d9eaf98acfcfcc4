import type { SessionCore } from '../createSessionCore';
import { getFolderListKey } from '../entries/listSources';
import type { NotificationInbox } from '../notifications/NotificationInbox';
import { ProportionalThrottle } from '../ProportionalThrottle';
import { SHARED_WITH_ME_SOURCE } from '../shares/sharedSources';
import type { EventSocket } from './EventSocket';

/** An open folder fetches all its loaded entries again for each change that names it. */
const RELOAD_INTERVAL_MS_PER_ENTRY = 2;

/** Makes the events of `socket` refresh the lists and the inbox. */
export function routeSocketEvents(
  socket: EventSocket,
  inbox: NotificationInbox,
  { platform, catalog, listLoader, remoteChanges }: SessionCore,
): void {
  const throttlesByFolderId = new Map<string, ProportionalThrottle>();

  function reportFolderChange(folderId: string): void {
    const throttle =
      throttlesByFolderId.get(folderId) ??
      new ProportionalThrottle(platform.clock, RELOAD_INTERVAL_MS_PER_ENTRY, () =>
        remoteChanges.emitEvent([folderId]),
      );
    throttlesByFolderId.set(folderId, throttle);
    throttle.requestCall(catalog.countLoadedEntries([getFolderListKey(folderId)]));
  }

  function refreshLoadedLists(): void {
    const { listings } = catalog.store.getState();
    remoteChanges.emitEvent([...listings.values()].flatMap(({ folderId }) => folderId ?? []));
    if (listings.has(SHARED_WITH_ME_SOURCE.key))
      void listLoader.revalidateList(SHARED_WITH_ME_SOURCE);
  }

  socket.subscribe((event) => {
    switch (event.type) {
      case 'folders_changed':
        // Sync and offline files react to any event, and need not wait for a throttled folder.
        remoteChanges.emitEvent([]);
        for (const folderId of event.folderIds) reportFolderChange(folderId);
        break;
      case 'ready':
      case 'shares_changed':
        refreshLoadedLists();
        void inbox.refreshInbox();
        break;
      case 'notification_added':
      case 'notifications_changed':
        void inbox.refreshInbox();
        break;
      case 'session_ended':
        // The 401 of any request ends the session with the server's reason.
        void inbox.refreshInbox();
    }
  });
}
