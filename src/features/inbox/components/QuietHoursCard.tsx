import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { View } from 'react-native';
import {
  formatClockTime,
  parseClockTime,
  serializeClockTime,
} from '../../../shared/calendar/clockTimes';
import { useServices } from '../../../shared/ports/services';
import { CardGroup, ListRow, Text } from '../../../shared/ui';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { getPhoneTimeZone, getZoneCity } from '../../projects';
import { useQuietHours, type QuietTimes } from '../hooks/useQuietHours';

const DEFAULT_TIMES: QuietTimes = { startTime: '21:00', endTime: '06:00' };

const timeFields = [
  { field: 'startTime', label: 'From', icon: Sunset },
  { field: 'endTime', label: 'Until', icon: Sunrise },
] as const;

export function QuietHoursCard() {
  const { DateTimePicker } = useServices();
  const { quietHours, saveTimes } = useQuietHours();
  const [openField, setOpenField] = useState<keyof QuietTimes>();
  if (quietHours === undefined) return null;
  const times = quietHours ?? DEFAULT_TIMES;
  const isInOtherZone = quietHours && quietHours.timeZone !== getPhoneTimeZone();
  return (
    <View className="mt-3">
      <CardGroup>
        <SwitchRow
          icon={Moon}
          title="Quiet hours"
          subtitle="Alerts and e-mail wait until they end"
          isOn={quietHours !== null}
          onChange={isOn => saveTimes(isOn ? DEFAULT_TIMES : null)}
        />
        {quietHours &&
          timeFields.map(({ field, label, icon }) => (
            <ListRow
              key={field}
              icon={icon}
              title={label}
              subtitle={isInOtherZone ? `${getZoneCity(quietHours.timeZone)} time` : undefined}
              trailing={
                <Text weight="medium" color="link">
                  {formatClockTime(times[field])}
                </Text>
              }
              onPress={() => setOpenField(field)}
            />
          ))}
      </CardGroup>
      {timeFields.map(({ field, label }) => (
        <DateTimePicker
          key={field}
          mode="time"
          title={`Quiet ${label.toLowerCase()}`}
          isVisible={openField === field}
          initialValue={parseClockTime(times[field])}
          onPick={date => saveTimes({ ...times, [field]: serializeClockTime(date) })}
          onClose={() => setOpenField(undefined)}
        />
      ))}
    </View>
  );
}
