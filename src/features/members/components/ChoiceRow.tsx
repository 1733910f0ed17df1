import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, ListRow } from '../../../shared/ui';

const marks = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps {
  role: keyof typeof marks;
  title: string;
  subtitle: string;
  leading: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...rowProps }: ChoiceRowProps) {
  const mark = marks[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="active:bg-muted"
    >
      <ListRow
        {...rowProps}
        trailing={<Icon icon={mark} color={isChecked ? 'link' : 'outline'} size={22} />}
      />
    </Pressable>
  );
}
