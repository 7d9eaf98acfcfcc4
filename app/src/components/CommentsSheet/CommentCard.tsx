import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { VisibleComment } from '@/services/comments/visibleComments';
import { formatRelativeDate } from '@/utils/formatting';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { createStyles } from './styles';

interface CommentCardProps {
  comment: VisibleComment;
  onDelete(): Promise<void>;
}

function describeStatus({ write, createdAt }: VisibleComment, nowMs: number): string {
  if (!write) return formatRelativeDate(createdAt, nowMs);
  return write.error ? `Not sent. ${write.error}` : 'Waiting to send';
}

export function CommentCard({ comment, onDelete }: CommentCardProps): ReactElement {
  const { account, platform } = useSession();
  const styles = useThemedStyles(createStyles);
  const openOverlay = useOpenOverlay();

  function confirmDeletion(): void {
    openOverlay(
      <ConfirmDialog
        title="Delete this comment?"
        message="It will be removed for everyone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={onDelete}
      />,
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Avatar name={comment.authorName} size={36} />
        <View style={styles.author}>
          <AppText variant="label" numberOfLines={1}>
            {comment.authorName}
          </AppText>
          <AppText variant="caption" color={comment.write?.error ? 'danger' : 'onSurfaceVariant'}>
            {describeStatus(comment, platform.clock.getTime())}
          </AppText>
        </View>
        {comment.authorId === account.id && (
          <IconButton
            icon="trash-outline"
            label="Delete comment"
            color="onSurfaceVariant"
            iconSize={20}
            onPress={confirmDeletion}
          />
        )}
      </View>
      <AppText selectable>{comment.body}</AppText>
    </View>
  );
}
