import type { FileEntry } from '@hayloft/contract/entries';
import type { Activity } from '@hayloft/contract/recent';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EntryBrowser } from '@/components/EntryBrowser';
import { TabHeader } from '@/components/Header';
import { useRecentList } from '@/hooks/recent/useRecentList';
import { useSession } from '@/hooks/useSession';
import { formatSize } from '@/utils/formatting';

const ACTIVITY_LABELS: Record<Activity['activity'], string> = {
  opened: 'Opened',
  uploaded: 'Uploaded',
  changed: 'Changed',
};

function formatDayHeading(timestamp: string, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timestamp);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, nowMs) ? 'EEEE, MMM d' : 'EEEE, MMM d, yyyy');
}

export function RecentScreen(): ReactElement {
  const { recentFiles, platform } = useSession();
  const list = useRecentList();
  const activities = useStore(recentFiles.store, (state) => state.activities);

  function getActivity(file: FileEntry): Activity {
    return activities[file.id] ?? { activity: 'changed', occurredAt: file.modifiedAt };
  }

  function describeActivity(file: FileEntry): string {
    const { activity, occurredAt } = getActivity(file);
    return `${ACTIVITY_LABELS[activity]} at ${format(occurredAt, 'HH:mm')} · ${formatSize(file.sizeBytes)}`;
  }

  return (
    <EntryBrowser
      list={list}
      header={<TabHeader title="Recent" />}
      getDetail={describeActivity}
      getSectionTitle={(file) =>
        formatDayHeading(getActivity(file).occurredAt, platform.clock.getTime())
      }
      emptyState={{
        icon: 'time-outline',
        title: 'Nothing recent',
        message: 'Files that you open, upload or change appear here.',
      }}
    />
  );
}
