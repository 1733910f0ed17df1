import { FlashList } from '@shopify/flash-list';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { View } from 'react-native';
import { NetworkError } from '../../../shared/api/errors';
import { useSync } from '../../../shared/session/hooks';
import {
  Button,
  CardSegment,
  FloatingButton,
  IconTile,
  Illustration,
  ListRow,
  SectionLabel,
  Text,
  useListPadding,
} from '../../../shared/ui';
import { ContactFormSheet, ContactRow, ContactSheet, SiteNotes } from '../../contacts';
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

  function renderRow(item: Exclude<PeopleListItem, { type: 'heading' }>) {
    switch (item.type) {
      case 'invite':
        return <InviteRow invite={item.invite} onSelect={openSheet} />;
      case 'member': {
        const isSelf = item.key === userId;
        const onSelect = isSelf || screen.isManager ? openSheet : undefined;
        return <MemberRow member={item.member} isSelf={isSelf} onSelect={onSelect} />;
      }
      case 'contact':
        return (
          <ContactRow contact={item.contact} onSelect={screen.isManager ? openSheet : undefined} />
        );
      case 'addContact':
        return (
          <ListRow
            leading={<IconTile icon={UserRoundPlus} tone="info" />}
            title="Add a trade"
            subtitle="They get a job link and need no app"
            onPress={screen.openContactForm}
          />
        );
    }
  }

  function renderItem({ item }: { item: PeopleListItem }) {
    if (item.type === 'heading') return <SectionLabel label={item.title} count={item.count} />;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item)}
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
        ListHeaderComponent={<SiteNotes project={project} />}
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
      {selection.contact && (
        <ContactSheet project={project} contact={selection.contact} {...sheetProps} />
      )}
      {isInvitingAllowed && <ContactFormSheet {...screen.contactFormProps} />}
      {selection.invite && (
        <InviteSheet project={project} invite={selection.invite} {...sheetProps} />
      )}
    </View>
  );
}
