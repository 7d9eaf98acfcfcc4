import { useMemo, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { ListHeading } from '@/components/ListHeading';
import type { IconName } from '@/constants/icons';
import type { SyncIssues } from '@/database/syncTaskRepository';
import { useSyncIssues } from '@/hooks/sync/useSyncTasks';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { getBaseName, getParentPath } from '@/utils/paths';

const CONFLICT_REASON =
  'Changed in two places, so both copies were kept. Delete or rename this one when you have compared them.';

/** A string is a heading. */
type IssueItem = string | { icon: IconName; path: string; reason: string };

export function SyncIssueList({
  task,
  header,
}: {
  task: SyncTask;
  header: ReactElement;
}): ReactElement {
  const issues = useSyncIssues(task);
  const items = useMemo(() => listIssueItems(issues), [issues]);
  return (
    <CardList
      data={items}
      getItemType={(item) => typeof item}
      renderItem={renderIssueItem}
      ListHeaderComponent={header}
    />
  );
}

function listIssueItems({ conflictPaths, skippedFiles }: SyncIssues): IssueItem[] {
  const conflicts = conflictPaths.map((path): IssueItem => ({
    icon: 'copy-outline',
    path,
    reason: CONFLICT_REASON,
  }));
  const skips = skippedFiles.map((file): IssueItem => ({ icon: 'alert-circle-outline', ...file }));
  return [
    ...(conflicts.length > 0 ? ['Conflicts', ...conflicts] : []),
    ...(skips.length > 0 ? ['Skipped', ...skips] : []),
  ];
}

function renderIssueItem({ item }: { item: IssueItem }): ReactElement {
  if (typeof item === 'string') return <ListHeading title={item} />;
  const parentPath = getParentPath(item.path);
  return (
    <CardRow
      leading={<IconTile size={48} name={item.icon} color="accentText" />}
      title={getBaseName(item.path)}
    >
      {parentPath !== '' && (
        <AppText variant="captionStrong" color="onSurfaceVariant" numberOfLines={2}>
          In {parentPath.split('/').join(' › ')}
        </AppText>
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {item.reason}
      </AppText>
    </CardRow>
  );
}
