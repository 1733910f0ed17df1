import { View } from 'react-native';
import type { Role } from '../../../shared/api/types';
import { CardGroup, IconTile } from '../../../shared/ui';
import { roleLabels } from '../../projects';
import { rolesByRank, roleTexts } from '../domain/roles';
import { ChoiceRow } from './ChoiceRow';
import { roleIcons } from './roleIcons';

export function RolePicker({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  return (
    <View role="radiogroup" aria-label="Role">
      <CardGroup>
        {[...rolesByRank].reverse().map(role => (
          <ChoiceRow
            key={role}
            role="radio"
            title={roleLabels[role]}
            subtitle={roleTexts[role].description}
            leading={<IconTile icon={roleIcons[role]} tone={role === value ? 'info' : 'neutral'} />}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </CardGroup>
    </View>
  );
}
