import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, Platform, View } from 'react-native';
import { formatDay } from '../../../shared/format/dates';
import {
  BottomSheet,
  Button,
  CardGroup,
  ListRow,
  SectionLabel,
  Text,
  useColors,
} from '../../../shared/ui';
import { useCalendarLink } from '../hooks/useCalendarLink';

function LinkSheet({ link }: { link: ReturnType<typeof useCalendarLink> }) {
  // Android has no system handler for webcal: links.
  const canSubscribe = Platform.OS === 'ios';
  return (
    <BottomSheet
      title="Your calendar link"
      isVisible={link.isSheetVisible}
      onClose={link.closeSheet}
      footer={
        <>
          {canSubscribe && (
            <Button label="Add to Calendar" icon={CalendarPlus} onPress={link.openInCalendar} />
          )}
          <Button
            label="Share or copy the link"
            icon={Share}
            variant={canSubscribe ? 'secondary' : 'primary'}
            onPress={link.shareLink}
          />
        </>
      }
    >
      <Text color="mutedText">
        In Google Calendar or Outlook on the web, add a calendar from this address. It follows your
        dates when they move.
      </Text>
      <View className="my-3 rounded-input bg-muted p-3.5">
        <Text variant="secondary" selectable>
          {link.url}
        </Text>
      </View>
      <Text variant="secondary" color="mutedText">
        Keep it private: it shows your tasks and their addresses to anyone who has it. It is shown
        only now.
      </Text>
    </BottomSheet>
  );
}

export function CalendarSection() {
  const colors = useColors();
  const link = useCalendarLink();
  const { createdAt } = link;
  return (
    <>
      <SectionLabel label="Calendar" />
      <CardGroup>
        <ListRow
          icon={createdAt ? CalendarCheck : CalendarPlus}
          title={createdAt ? 'Get a new calendar link' : 'Get a calendar link'}
          subtitle={
            createdAt
              ? `Your link has been on since ${formatDay(new Date(createdAt))}`
              : 'See your dated tasks in your own calendar'
          }
          trailing={link.isCreating ? <ActivityIndicator color={colors.mutedText} /> : undefined}
          onPress={link.createLink}
        />
        {createdAt ? (
          <ListRow
            icon={CalendarOff}
            title="Turn off the link"
            trailing={null}
            onPress={link.revokeLink}
          />
        ) : null}
      </CardGroup>
      <LinkSheet link={link} />
    </>
  );
}
