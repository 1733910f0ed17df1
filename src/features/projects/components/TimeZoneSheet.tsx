import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getUserMessage } from '../../../shared/api/errors';
import { BottomSheet, Button, Icon, ListRow, Text, TextField } from '../../../shared/ui';
import { getPhoneTimeZone, getZoneCity, searchTimeZones } from '../domain/timeZones';
import { useTimeZones } from '../hooks/useReferenceData';

interface TimeZoneSheetProps {
  value: string;
  isVisible: boolean;
  onChange: (zoneId: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ value, isVisible, onChange, onClose }: TimeZoneSheetProps) {
  const [query, setQuery] = useState('');
  const { data: zones, error, isFetching, refetch } = useTimeZones(isVisible);
  const results = zones && searchTimeZones(zones, query, [value, getPhoneTimeZone()]);
  return (
    <BottomSheet
      title="Time zone"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setQuery('')}
    >
      <TextField
        label="Search by city or zone"
        placeholder="e.g. Toronto or Pacific"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <View className="-mx-4 mt-2 min-h-[420px]">
        {isFetching && <ActivityIndicator aria-label="Loading" className="mt-6" />}
        {error && !isFetching && (
          <View className="gap-3 p-4">
            <Text color="mutedText">{getUserMessage(error)}</Text>
            <Button label="Try again" variant="secondary" onPress={() => void refetch()} />
          </View>
        )}
        {results?.length === 0 && (
          <Text color="mutedText" className="p-4">
            No time zone matches. Try a larger city nearby, or a name such as Central.
          </Text>
        )}
        {results?.map(({ id, name }) => (
          <ListRow
            key={id}
            title={getZoneCity(id)}
            subtitle={name}
            trailing={id === value && <Icon icon={Check} color="link" />}
            onPress={() => {
              onChange(id);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
