import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { Member } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { ActionSheet } from '../../../shared/ui';
import { useIsManager, type ProjectView } from '../../projects';
import { rolesByRank, roleTexts } from '../domain/roles';
import { useMemberActions } from '../hooks/useMemberActions';
import { roleIcons } from './roleIcons';

interface MemberSheetProps {
  project: ProjectView;
  member: Member;
  isVisible: boolean;
  onClose: () => void;
}

export function MemberSheet({ project, member, ...sheetProps }: MemberSheetProps) {
  const { changeRole, removeMember, leaveProject } = useMemberActions(project);
  const navigation = useAppNavigation();
  const isSelf = useSync().userId === member.userId;
  const hasAnotherPro = project.members.some(
    ({ userId, role }) => role === 'pro' && userId !== member.userId,
  );
  const isRoleEditable = useIsManager(project) && hasAnotherPro;
  return (
    <ActionSheet
      {...sheetProps}
      title={member.name}
      actions={[
        isSelf && {
          label: member.phone ? 'Change your phone' : 'Add your phone',
          icon: Phone,
          onPress: () => navigation.navigate('EditName'),
        },
        ...rolesByRank.map(
          role =>
            isRoleEditable &&
            role !== member.role && {
              label: `${isSelf ? 'Become' : 'Make'} ${roleTexts[role].phrase}`,
              detail: roleTexts[role].description,
              icon: roleIcons[role],
              onPress: () => changeRole(member, role),
            },
        ),
        isSelf
          ? { label: 'Leave project', icon: LogOut, isDestructive: true, onPress: leaveProject }
          : {
              label: 'Remove from project',
              icon: UserMinus,
              isDestructive: true,
              onPress: () => removeMember(member),
            },
      ]}
    />
  );
}
