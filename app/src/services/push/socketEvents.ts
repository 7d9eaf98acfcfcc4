import type { SessionCore } from '../createSessionCore';
import type { NotificationInbox } from '../notifications/NotificationInbox';
import { SHARED_WITH_ME_SOURCE } from '../shares/sharedSources';
import type { EventSocket } from './EventSocket';

/** Makes the events of `socket` refresh the lists and the inbox. */
export function routeSocketEvents(
  socket: EventSocket,
  inbox: NotificationInbox,
  { catalog, listLoader, remoteChanges }: SessionCore,
): void {
  function refreshLoadedLists(): void {
    const { listings } = catalog.store.getState();
    remoteChanges.emitEvent([...listings.values()].flatMap(({ folderId }) => folderId ?? []));
    if (listings.has(SHARED_WITH_ME_SOURCE.key))
      void listLoader.revalidateList(SHARED_WITH_ME_SOURCE);
  }

  socket.subscribe((event) => {
    switch (event.type) {
      case 'folders_changed':
        remoteChanges.emitEvent(event.folderIds);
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
