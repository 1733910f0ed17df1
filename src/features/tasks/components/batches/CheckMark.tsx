import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '../../../../shared/ui';

/** The box of a row that can be selected. The row has the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      icon={isChecked ? SquareCheck : Square}
      color={isChecked ? 'link' : 'outline'}
      size={24}
    />
  );
}
