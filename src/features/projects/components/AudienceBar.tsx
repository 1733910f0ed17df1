import type { Visibility } from '../../../shared/api/types';
import type { ProjectView } from '../domain/projectView';
import type { EditorAudience } from '../hooks/useEditorAudience';
import { AudienceRow } from './AudienceRow';
import { WidenedAudienceNotice } from './WidenedAudienceNotice';

interface AudienceBarProps {
  project: ProjectView;
  audience: EditorAudience;
  onChange: (visibility: Visibility) => void;
}

/** States an editor's audience in its footer, which stays in view with the submit button. */
export function AudienceBar({ project, audience, onChange }: AudienceBarProps) {
  return (
    <>
      {audience.isWidened && (
        <WidenedAudienceNotice project={project} onHide={audience.hideAgain} />
      )}
      <AudienceRow
        isCompact
        value={audience.visibility}
        clients={project.clients}
        isClient={project.role === 'client'}
        onChange={audience.isChangeable ? onChange : undefined}
      />
    </>
  );
}
