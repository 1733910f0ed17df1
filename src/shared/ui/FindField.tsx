import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { limits } from '../api/generated/rules';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextInput } from './TextField';

interface FindFieldProps {
  label: string;
  value: string;
  className?: string;
  onChange: (value: string) => void;
}

export function FindField({ label, value, className = '', onChange }: FindFieldProps) {
  return (
    <View
      className={`flex-row items-center gap-2 rounded-input border border-border bg-card pl-3 ${className}`}
    >
      <Icon icon={Search} color="mutedText" size={18} />
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={limits.searchQueryLength}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 text-[15px]"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          color="mutedText"
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
