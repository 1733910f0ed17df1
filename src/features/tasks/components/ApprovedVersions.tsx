import FileClock from 'lucide-react-native/icons/file-clock';
import type { Schemas } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useRowsById } from '../../../shared/sync/hooks';
import { Notice } from '../../../shared/ui/Notice';

interface ApprovedVersionsProps {
  projectId: string;
  decision: Schemas['Decision'];
}

/** Opens the approved version of each document that has had a new version since. */
export function ApprovedVersions({ projectId, decision }: ApprovedVersionsProps) {
  const navigation = useAppNavigation();
  const filesById = useRowsById(projectId, 'media', decision.mediaIds);
  return decision.documents
    .filter(kept => (filesById.get(kept.mediaId)?.versionNumber ?? 0) > kept.versionNumber)
    .map(({ mediaId, ...version }) => (
      <Notice
        key={mediaId}
        icon={FileClock}
        tone="info"
        message={`Approved with version ${version.versionNumber} of ${version.fileName}`}
        action={{
          label: 'Open',
          onPress: () => navigation.navigate('DocumentViewer', { projectId, mediaId, version }),
        }}
        className="mt-2"
      />
    ));
}
