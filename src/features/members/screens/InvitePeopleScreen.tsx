import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../../shared/api/types';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CardSegment, EditorHeader, Screen, SectionLabel, TextField } from '../../../shared/ui';
import { ManagerGate, type ProjectView } from '../../projects';
import { RepeatedInvites } from '../components/RepeatedInvites';
import { RolePicker } from '../components/RolePicker';
import { SuggestionRow } from '../components/SuggestionRow';
import { useInvitePeopleScreen } from '../hooks/useInvitePeopleScreen';

function InviteEditor({ project }: { project: ProjectView }) {
  const screen = useInvitePeopleScreen(project);
  const { suggestions, addressCount, error } = screen;
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Schemas['InviteSuggestion']>>(null);
  // The error appears beside the field, which the suggestions may have scrolled out of view.
  useEffect(() => {
    if (error) listRef.current?.scrollToTop({ animated: true });
  }, [error]);
  return (
    <Screen>
      <EditorHeader
        title="Invite people"
        submitLabel={addressCount > 1 ? `Send ${addressCount}` : 'Send'}
        isBusy={screen.isSending}
        onSubmit={screen.submit}
      />
      <FlashList
        ref={listRef}
        data={suggestions}
        keyExtractor={suggestion => suggestion.userId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: bottom + 24 }}
        ListHeaderComponent={
          <>
            <TextField
              label="E-mail addresses"
              placeholder="name@example.com"
              hint="Type or paste one or several. Each gets a link that works for 7 days."
              value={screen.text}
              onChangeText={screen.changeText}
              error={error}
              editable={!screen.isSending}
              multiline
              keyboardType="email-address"
              autoCapitalize="none"
              autoCorrect={false}
              style={{ maxHeight: 160 }}
            />
            <RepeatedInvites
              invites={screen.repeatedInvites}
              getRole={screen.getRole}
              onChooseRole={screen.chooseRole}
            />
            <SectionLabel label="Role for new addresses" />
            <RolePicker value={screen.role} onChange={screen.setRole} />
            {suggestions.length > 0 && <SectionLabel label="From your other projects" />}
          </>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === suggestions.length - 1}>
            <SuggestionRow
              suggestion={item}
              pickedRole={
                screen.pickedAddresses.includes(item.email) ? screen.getRole(item.email) : undefined
              }
              onChooseRole={screen.chooseRole}
              onToggle={screen.toggleSuggestion}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

export function InvitePeopleScreen({ route }: ScreenProps<'InvitePeople'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <InviteEditor project={project} />}
    </ManagerGate>
  );
}
