import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { FileEntry } from '@hayloft/contract/entries';
import { hasRole } from '@hayloft/contract/roles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useComments } from '@/hooks/comments/useComments';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { VisibleComment } from '@/services/comments/visibleComments';
import { getDisplayName } from '@/utils/formatting';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { LoadStatus } from '../LoadStatus';
import { RetryBanner } from '../RetryBanner';
import { Sheet } from '../Sheet';
import { StatusMessage } from '../StatusMessage';
import { CommentCard } from './CommentCard';
import { CommentField } from './CommentField';
import { createStyles } from './styles';

/** Open it with `useOpenOverlay`. */
export function CommentsSheet({ entry }: { entry: FileEntry }): ReactElement {
  const {
    comments,
    isLoaded,
    hasMore,
    error,
    reloadComments,
    loadNextPage,
    addComment,
    deleteComment,
  } = useComments(entry);
  const styles = useThemedStyles(createStyles);
  const nextPage = useAsyncAction(loadNextPage);

  function renderFooter(): ReactElement | null {
    if (!isLoaded) return <LoadStatus error={error} onRetry={reloadComments} />;
    if (hasMore) {
      return (
        <>
          <ErrorText message={nextPage.errorMessage} />
          <Button
            variant="text"
            label="Show earlier comments"
            isBusy={nextPage.isPending}
            onPress={nextPage.runAction}
          />
        </>
      );
    }
    return comments.length === 0 ? (
      <StatusMessage icon="chatbubbles-outline" title="No comments yet" />
    ) : null;
  }

  const header = (
    <View style={styles.listHeader}>
      {hasRole(entry.permission, 'commenter') ? (
        <CommentField fileId={entry.id} onSubmit={addComment} />
      ) : (
        <Banner
          icon="eye-outline"
          message="You can read comments. To add one, ask the owner to make you a commenter."
        />
      )}
      {isLoaded && <RetryBanner error={error} onRetry={reloadComments} />}
    </View>
  );

  return (
    <Sheet title="Comments" subtitle={getDisplayName(entry)} isTall>
      <BottomSheetFlatList<VisibleComment>
        data={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <CommentCard comment={item} onDelete={() => deleteComment(item)} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter()}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
