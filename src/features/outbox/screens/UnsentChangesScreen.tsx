import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCount } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, EmptyState, Header, Screen, SectionLabel, Text } from '../../../shared/ui';
import { EditNameSheet } from '../components/EditNameSheet';
import { OfflineCard } from '../components/OfflineCard';
import { UnsentChangeCard } from '../components/UnsentChangeCard';
import { useUnsentChangesScreen } from '../hooks/useUnsentChangesScreen';

export function UnsentChangesScreen({ navigation }: ScreenProps<'UnsentChanges'>) {
  const screen = useUnsentChangesScreen();
  const { changes, rejectedCount, unreadableCount, isOffline, edit } = screen;
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <Header title="Unsent changes" />
      {unreadableCount > 0 && (
        <Text variant="secondary" color="danger" className="px-4 pb-2">
          {`${formatCount(unreadableCount, 'saved change')} couldn't be read. Updating Kingpost may help.`}
        </Text>
      )}
      {changes.length === 0 ? (
        <EmptyState
          illustration={isOffline ? 'offline' : 'inbox'}
          title={isOffline ? 'Nothing is waiting' : 'Everything is sent'}
          message={
            isOffline
              ? "You're offline, but you can keep working. Your changes will wait here for a signal."
              : 'Your posts, tasks and files have all arrived.'
          }
        >
          <Button label="Back to work" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <FlashList
          {...screen.refreshProps}
          data={changes}
          keyExtractor={({ operation }) => operation.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 12 }}
          ListHeaderComponent={
            isOffline ? (
              <OfflineCard
                isUpdateRequired={screen.isUpdateRequired}
                isConnecting={screen.isConnecting}
                onReconnect={screen.reconnect}
              />
            ) : null
          }
          renderItem={({ item, index }) => (
            <>
              {index === 0 && rejectedCount > 0 && (
                <SectionLabel label="Needs attention" count={rejectedCount} color="danger" />
              )}
              {index === 0 && screen.retryAll && (
                <Button
                  label="Retry all"
                  variant="secondary"
                  className="mb-3"
                  onPress={screen.retryAll}
                />
              )}
              {index === rejectedCount && (
                <SectionLabel label="Waiting to send" count={changes.length - rejectedCount} />
              )}
              <UnsentChangeCard
                {...item}
                isBlocked={screen.blockedIds.has(item.operation.id)}
                onEditText={screen.openEditor}
              />
            </>
          )}
        />
      )}
      {edit && <EditNameSheet key={edit.operation.id} {...edit} onClose={screen.closeEditor} />}
    </Screen>
  );
}
