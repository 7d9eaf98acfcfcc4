import type { SyncDirection } from '@/database/syncTaskRepository';
import type { IconName } from './icons';

export const SYNC_DIRECTIONS: Record<
  SyncDirection,
  { label: string; icon: IconName; description: string }
> = {
  two_way: {
    label: 'Two-way',
    icon: 'sync',
    description:
      "Changes go both ways. Files that you delete on this phone go to your server's trash.",
  },
  upload: {
    label: 'Upload',
    icon: 'arrow-up',
    description: 'New and edited files go to your server. Nothing is ever deleted there.',
  },
  download: {
    label: 'Download',
    icon: 'arrow-down',
    description:
      'This phone follows your server, deletions included. Your edits here are kept but not uploaded.',
  },
};
