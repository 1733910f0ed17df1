import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import type { User } from '../../../shared/api/types';
import { ActionSheet, Avatar, Card, Icon, IconButton, Text, useColors } from '../../../shared/ui';
import { useAvatarEditor } from '../hooks/useAvatarEditor';

export function ProfileCard({ user, onEditName }: { user: User; onEditName: () => void }) {
  const colors = useColors();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { isSaving, takePhoto, pickPhoto, removePhoto } = useAvatarEditor();
  return (
    <Card className="items-center p-4">
      <Pressable
        role="button"
        aria-label={user.avatarUrl ? 'Change your photo' : 'Add your photo'}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={() => setIsSheetVisible(true)}
        className="active:opacity-70"
      >
        <Avatar person={user} size={72} />
        {isSaving && (
          <View className="absolute inset-0 items-center justify-center rounded-full bg-night/60">
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          </View>
        )}
        <View className="absolute -bottom-1 -right-1 h-7 w-7 items-center justify-center rounded-full border-2 border-card bg-muted">
          <Icon icon={Camera} size={14} />
        </View>
      </Pressable>
      <View className="mt-3 gap-0.5 self-stretch">
        <Text variant="heading" className="text-center">
          {user.name}
        </Text>
        <Text variant="secondary" color="mutedText" className="text-center">
          {user.email}
        </Text>
        {user.phone ? (
          <Text variant="secondary" color="mutedText" className="text-center">
            {user.phone}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={Pencil}
        label="Edit your name and phone"
        color="link"
        size={19}
        onPress={onEditName}
        className="absolute right-1.5 top-1.5"
      />
      <ActionSheet
        title="Your photo"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: 'Take a photo', icon: Camera, onPress: takePhoto },
          { label: 'Choose from library', icon: ImageIcon, onPress: pickPhoto },
          user.avatarUrl !== null && {
            label: 'Remove photo',
            icon: Trash,
            isDestructive: true,
            onPress: removePhoto,
          },
        ]}
      />
    </Card>
  );
}
