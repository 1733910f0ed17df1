import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { Pressable, View } from 'react-native';
import type { Person } from '../../../shared/api/types';
import { Avatar, Icon, IconButton, Text, withErrorToast } from '../../../shared/ui';
import { usePhoneActions } from '../hooks/usePhoneActions';

interface PersonRowProps {
  person: Pick<Person, 'name' | 'avatarUrl'>;
  title?: string;
  /** The lines under the name. Empty ones are skipped. */
  details: (string | null | false)[];
  /** Shows Call and Text. */
  phone: string | null;
  onPress?: () => void;
}

function PhoneButtons({ name, phone }: { name: string; phone: string }) {
  const { callPhone, sendText } = usePhoneActions();
  const buttonProps = { color: 'link', size: 20 } as const;
  return (
    <View className="flex-row pr-1.5">
      <IconButton
        {...buttonProps}
        icon={Phone}
        label={`Call ${name}`}
        onPress={withErrorToast(() => callPhone(phone))}
      />
      <IconButton
        {...buttonProps}
        icon={MessageSquare}
        label={`Text ${name}`}
        onPress={withErrorToast(() => sendText(phone))}
      />
    </View>
  );
}

/** A member or contact in People. */
export function PersonRow({
  person,
  title = person.name,
  details,
  phone,
  onPress,
}: PersonRowProps) {
  const className = `min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5 pl-4 ${phone ? '' : 'pr-4'}`;
  const content = (
    <>
      <Avatar person={person} size={40} />
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="secondary" color="mutedText">
            {line}
          </Text>
        ))}
      </View>
      {onPress && !phone && <Icon icon={ChevronRight} color="mutedText" size={18} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={`${className} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {phone ? <PhoneButtons name={person.name} phone={phone} /> : null}
    </View>
  );
}
