import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Role } from '../../../shared/api/types';
import type { IconComponent } from '../../../shared/ui';

export const roleIcons: Record<Role, IconComponent> = {
  pro: ShieldCheck,
  team: HardHat,
  client: House,
};
