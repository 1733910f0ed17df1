import { AudienceRow, LabelPicker, type ProjectView } from '../../projects';
import type { FileDetails } from '../domain/fileDetails';

interface DetailsFieldsProps {
  project: ProjectView;
  value: FileDetails;
  isAudienceEditable: boolean;
  onChange: (details: FileDetails) => void;
}

/** The audience field is first, so that a small screen shows it without scrolling. */
export function DetailsFields({
  project,
  value,
  isAudienceEditable,
  onChange,
}: DetailsFieldsProps) {
  return (
    <>
      <AudienceRow
        value={value.visibility}
        clients={project.clients}
        isClient={project.role === 'client'}
        onChange={isAudienceEditable ? visibility => onChange({ ...value, visibility }) : undefined}
      />
      <LabelPicker
        title="Room"
        labels={project.rooms}
        value={value.roomId}
        isOptional
        onChange={roomId => onChange({ ...value, roomId })}
      />
      <LabelPicker
        title="Category"
        labels={project.categories}
        value={value.categoryId}
        isOptional
        onChange={categoryId => onChange({ ...value, categoryId })}
      />
    </>
  );
}
