import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import type { Role } from '../../../shared/api/types';
import { CardGroup, IconTile, ListRow } from '../../../shared/ui';

const clientBenefits = [
  { icon: Camera, tone: 'info', title: 'Follow the work in photos' },
  { icon: Palette, tone: 'selection', title: 'Make your selections' },
  { icon: FileText, tone: 'success', title: 'Keep plans and papers at hand' },
] as const;

const teamBenefits = [
  { icon: Camera, tone: 'info', title: 'Post updates from the site' },
  { icon: ListChecks, tone: 'selection', title: 'See what is due and tick it off' },
  { icon: FileText, tone: 'success', title: 'Open the plans, even with no signal' },
] as const;

/** What an invitee will be able to do in the project. */
export function RoleBenefits({ role }: { role: Role }) {
  return (
    <CardGroup>
      {(role === 'client' ? clientBenefits : teamBenefits).map(({ icon, tone, title }) => (
        <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} />
      ))}
    </CardGroup>
  );
}
