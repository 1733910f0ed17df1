import Archive from 'lucide-react-native/icons/archive';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { View } from 'react-native';
import type { Member } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import { ActionSheet, Avatar, Button, Card, Text } from '../../../shared/ui';
import { roleLabels } from '../../projects';
import type { SoleProProject } from '../hooks/useSoleProProjects';

interface SoleProProjectCardProps {
  project: SoleProProject;
  onTransferRole: (project: SoleProProject, member: Member) => void;
  onArchive: (project: SoleProProject) => void;
}

export function SoleProProjectCard({
  project,
  onTransferRole,
  onArchive,
}: SoleProProjectCardProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { name, otherMembers } = project;
  const hasOtherMembers = otherMembers.length > 0;
  return (
    <Card className="p-4">
      <Text variant="heading">{name}</Text>
      <Text variant="secondary" color="mutedText">
        {hasOtherMembers
          ? `You and ${formatCount(otherMembers.length, 'other member')}`
          : 'No one else is in this project'}
      </Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        {hasOtherMembers && (
          <Button
            label="Choose a Pro"
            accessibilityLabel={`Choose a Pro for ${name}`}
            icon={UserCheck}
            size="compact"
            onPress={() => setIsSheetVisible(true)}
            className="grow"
          />
        )}
        <Button
          label="Archive"
          accessibilityLabel={`Archive ${name}`}
          icon={Archive}
          variant="secondary"
          size="compact"
          onPress={() => onArchive(project)}
          className="grow"
        />
      </View>
      <ActionSheet
        title={`Who takes over ${name}?`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={otherMembers.map(member => ({
          label: member.name,
          detail: roleLabels[member.role],
          leading: <Avatar person={member} />,
          onPress: () => onTransferRole(project, member),
        }))}
      />
    </Card>
  );
}
