import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../../shared/ui/Notice';
import type { ProjectView } from '../domain/projectView';

interface WidenedAudienceNoticeProps {
  project: ProjectView;
  /** Makes the item team-only again. Omit it when the user cannot. */
  onHide?: () => void;
}

/** Warns that everyone would read text that the user wrote under "Team only". */
export function WidenedAudienceNotice({ project, onHide }: WidenedAudienceNoticeProps) {
  const change =
    project.role === 'client'
      ? 'A client can only write to everyone.'
      : 'Everyone would see it now.';
  return (
    <Notice
      icon={TriangleAlert}
      tone="warning"
      message={`You wrote this as Team only. ${change}`}
      action={onHide && { label: 'Hide again', onPress: onHide }}
    />
  );
}
