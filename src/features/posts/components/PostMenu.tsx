import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import type { PostRow } from '../../../shared/sync/collections';
import { ActionSheet, IconButton } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { usePostActions } from '../hooks/usePostActions';

export function PostMenu({ project, post }: { project: ProjectView; post: PostRow }) {
  const actions = usePostActions(project, post);
  const [isVisible, setIsVisible] = useState(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label="Post actions" onPress={() => setIsVisible(true)} />
      <ActionSheet
        title="Post"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={actions}
      />
    </>
  );
}
