import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { BackButton, Icon, IconButton, TextInput } from '../../../shared/ui';

const MAX_QUERY_LENGTH = 200;

export const SearchBar = memo(function SearchBar({
  placeholder,
  query,
  onChange,
}: {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}) {
  // The matches of the first key do not wait for the button to mount.
  const hasQuery = useDeferredValue(query !== '');
  return (
    <View className="min-h-14 flex-row items-center pl-1 pr-4">
      <BackButton />
      <View className="flex-1 flex-row items-center gap-2 rounded-input bg-muted pl-3">
        <Icon icon={Search} color="mutedText" size={18} />
        <TextInput
          label="Search"
          placeholder={placeholder}
          value={query}
          onChangeText={onChange}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          className="min-h-11 min-w-0 flex-1 text-[15px]"
        />
        {hasQuery && (
          <IconButton
            icon={X}
            label="Clear search"
            color="mutedText"
            size={18}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </View>
  );
});
