import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailedChangeNotice } from '../../../shared/items/FailedChangeNotice';
import type { CommentRow } from '../../../shared/sync/collections';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { ActionSheet, Button, Footer, Screen, SectionLabel, Text } from '../../../shared/ui';
import { useLinkedComment } from '../hooks/useLinkedComment';
import { useThread, type Thread } from '../hooks/useThread';
import { useThreadReadMark } from '../hooks/useThreadReadMark';
import { CommentComposer } from './CommentComposer';
import { CommentItem } from './CommentItem';
import { NeedsReplyNotice } from './NeedsReplyNotice';

interface EmptyThreadProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

function EmptyThread({ isLoading, hasFailed, onRetry }: EmptyThreadProps) {
  const loadingMessage = hasFailed ? "Couldn't load the comments." : 'Loading comments…';
  return (
    <View className="items-start gap-2 px-4 py-1">
      <Text color="mutedText">{isLoading ? loadingMessage : 'No comments yet.'}</Text>
      {isLoading && hasFailed && (
        <Button label="Try again" variant="secondary" size="compact" onPress={onRetry} />
      )}
    </View>
  );
}

/** A row that the thread shows between its comments, in the order of arrival. */
interface ThreadEvent {
  id: string;
  createdAt: string;
}

type ThreadRow<Event> = ThreadEvent & ({ comment: CommentRow } | { event: Event });

function listThreadRows<Event extends ThreadEvent>(comments: CommentRow[], events: Event[] = []) {
  const rows: ThreadRow<Event>[] = [
    ...events.map(event => ({ id: event.id, createdAt: event.createdAt, event })),
    ...comments.map(comment => ({ id: comment.id, createdAt: comment.createdAt, comment })),
  ];
  return rows.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

function getRowType(row: ThreadRow<unknown>): string {
  if ('event' in row) return 'event';
  return row.comment.mediaIds.length > 0 ? 'attachments' : 'text';
}

interface ThreadLayoutProps<Event> extends Thread {
  /** The bar at the top of the screen. */
  header: ReactNode;
  /** A main action, shown in the footer above the comment field unless the user is typing. */
  action?: ReactNode;
  /** The item's history. */
  events?: Event[];
  renderEvent?: (event: Event) => ReactElement;
  /** The item, shown above its comments with 16 points of horizontal padding. */
  children: ReactNode;
}

/** The screen of a post or task: the item, its comments oldest first, and the comment field. */
export function ThreadLayout<Event extends ThreadEvent>(props: ThreadLayoutProps<Event>) {
  const { header, action, events, renderEvent, children, ...thread } = props;
  const { project } = thread;
  const { comments, isLoading, error, editedComment, finishEdit, openMenu, menuProps } =
    useThread(thread);
  const refreshProps = usePullToRefresh();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const list = useRef<FlashListRef<ThreadRow<Event>>>(null);
  const rows = useMemo(() => listThreadRows(comments, events), [comments, events]);
  const { linkedCommentId, onListLoad } = useLinkedComment(list, rows);
  useThreadReadMark(thread, comments);

  return (
    <Screen>
      {header}
      {/* The offset lets the keyboard cover the footer's padding for the home bar. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <FlashList
          {...refreshProps}
          ref={list}
          data={rows}
          keyExtractor={row => row.id}
          getItemType={getRowType}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: 16 }}
          ListHeaderComponent={
            <View className="px-4">
              <FailedChangeNotice rowId={thread.parent.id} />
              {children}
              {events?.length ? (
                <SectionLabel label="Comments and history" />
              ) : (
                <SectionLabel label="Comments" count={comments.length || undefined} />
              )}
            </View>
          }
          onLoad={onListLoad}
          ListFooterComponent={<NeedsReplyNotice threadId={thread.parent.id} />}
          ListEmptyComponent={
            <EmptyThread
              isLoading={isLoading}
              hasFailed={Boolean(error)}
              onRetry={refreshProps.onRefresh}
            />
          }
          renderItem={({ item }) =>
            'event' in item ? (
              (renderEvent?.(item.event) ?? null)
            ) : (
              <CommentItem
                project={project}
                comment={item.comment}
                isHighlighted={item.id === linkedCommentId}
                onOpenMenu={openMenu}
              />
            )
          }
        />
        <Footer>
          {!isKeyboardVisible && !editedComment && action}
          {project.archived ? (
            <Text variant="secondary" color="mutedText" className="text-center">
              This project is archived, so comments are closed.
            </Text>
          ) : (
            <CommentComposer
              key={editedComment?.id}
              thread={thread}
              editedComment={editedComment}
              onFinish={editedComment ? finishEdit : () => list.current?.scrollToEnd()}
            />
          )}
        </Footer>
      </KeyboardAvoidingView>
      <ActionSheet title="Comment" {...menuProps} />
    </Screen>
  );
}
