import { FlashList } from '@shopify/flash-list';
import {
  Button,
  EmptyState,
  LoadingState,
  Screen,
  SectionLabel,
  TabHeader,
} from '../../../shared/ui';
import { SyncBanner } from '../../outbox';
import { GroupedTasksSheet } from '../components/GroupedTasksSheet';
import { InboxItemRow } from '../components/InboxItemRow';
import { NeedsReplySection } from '../components/NeedsReplySection';
import { OlderItemsFooter } from '../components/OlderItemsFooter';
import { PermissionPrompt } from '../components/PermissionPrompt';
import { useInboxScreen } from '../hooks/useInboxScreen';

export function InboxScreen() {
  const screen = useInboxScreen();
  const { rows, error, questions } = screen;
  const isEmpty = rows?.length === 0 && questions.length === 0;
  return (
    <Screen>
      <TabHeader
        title="Inbox"
        trailing={
          screen.hasUnread && (
            <Button
              label="Mark all read"
              variant="link"
              size="compact"
              className="-mr-2 shrink"
              onPress={screen.markAllRead}
            />
          )
        }
      />
      <SyncBanner />
      {!rows && <LoadingState shape="rows" error={error} onRetry={screen.refresh} />}
      {isEmpty && (
        <EmptyState
          illustration="inbox"
          title="You're all caught up"
          message="Mentions, new tasks and reminders from all your projects arrive here."
          refreshProps={{ refreshing: screen.isRefreshing, onRefresh: screen.refresh }}
        >
          <Button label="Go to your projects" variant="secondary" onPress={screen.openProjects} />
        </EmptyState>
      )}
      {rows && !isEmpty && (
        <FlashList
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          refreshing={screen.isRefreshing}
          onRefresh={screen.refresh}
          onEndReached={screen.loadOlderItems}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
          ListHeaderComponent={
            <>
              <PermissionPrompt />
              <NeedsReplySection questions={questions} onDismiss={screen.dismissQuestion} />
            </>
          }
          ListFooterComponent={
            screen.hasOlderItems ? (
              <OlderItemsFooter error={error} onRetry={screen.loadOlderItems} />
            ) : null
          }
          renderItem={({ item: row }) =>
            row.type === 'day' ? (
              <SectionLabel label={row.label} />
            ) : (
              <InboxItemRow
                item={row.item}
                isFirst={row.isFirst}
                isLast={row.isLast}
                onPress={screen.openItem}
              />
            )
          }
        />
      )}
      {screen.groupSheetProps && <GroupedTasksSheet {...screen.groupSheetProps} />}
    </Screen>
  );
}
