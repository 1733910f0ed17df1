import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { NetworkError } from '../../../shared/api/errors';
import { useSync } from '../../../shared/session/hooks';
import {
  Button,
  CardSegment,
  FloatingButton,
  Illustration,
  SectionLabel,
  Text,
  useListPadding,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { InviteRow } from '../components/InviteRow';
import { InviteSheet } from '../components/InviteSheet';
import { MemberRow } from '../components/MemberRow';
import { MemberSheet } from '../components/MemberSheet';
import type { PeopleListItem } from '../domain/peopleList';
import { usePeopleScreen } from '../hooks/usePeopleScreen';

function FirstInvitePrompt({ onPress }: { onPress: () => void }) {
  return (
    <View className="items-center px-4 pt-8">
      <Illustration name="people" />
      <Text role="heading" variant="title" className="mt-5 text-center">
        Bring everyone in
      </Text>
      <Text color="mutedText" className="mt-2 max-w-xs text-center">
        Your client follows progress and makes selections. Your crew posts updates from the site.
      </Text>
      <Button label="Send your first invite" onPress={onPress} className="mt-6 w-full max-w-xs" />
    </View>
  );
}

function InviteError({ error }: { error: unknown }) {
  return (
    <Text variant="secondary" color="mutedText" className="mt-4 text-center">
      {error instanceof NetworkError
        ? "Pending invites show when you're back online."
        : "Couldn't load pending invites. Pull down to try again."}
    </Text>
  );
}

export function PeopleScreen({ project }: { project: ProjectView }) {
  const { userId } = useSync();
  const screen = usePeopleScreen(project);
  const { selection, sheetProps, openSheet, openInviteEditor } = screen;
  const isInvitingAllowed = project.can('manageProject');

  function renderItem({ item }: { item: PeopleListItem }) {
    if (item.type === 'heading') return <SectionLabel label={item.title} count={item.count} />;
    const isSelf = item.key === userId;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'invite' ? (
          <InviteRow invite={item.invite} onSelect={openSheet} />
        ) : (
          <MemberRow
            member={item.member}
            isSelf={isSelf}
            onSelect={isSelf || screen.isManager ? openSheet : undefined}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        {...screen.refreshProps}
        data={screen.items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListPadding()}
        renderItem={renderItem}
        ListFooterComponent={
          <>
            {screen.inviteError && <InviteError error={screen.inviteError} />}
            {screen.isAlone && isInvitingAllowed && (
              <FirstInvitePrompt onPress={openInviteEditor} />
            )}
          </>
        }
      />
      {isInvitingAllowed && <FloatingButton label="Invite people" onPress={openInviteEditor} />}
      {selection.member && (
        <MemberSheet project={project} member={selection.member} {...sheetProps} />
      )}
      {selection.invite && (
        <InviteSheet project={project} invite={selection.invite} {...sheetProps} />
      )}
    </View>
  );
}
