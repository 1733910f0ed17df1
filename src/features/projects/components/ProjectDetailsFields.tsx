import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useController, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Card, FieldError, FormField, ListRow } from '../../../shared/ui';
import type { ProjectDetails } from '../domain/projectDetails';
import { getZoneCity } from '../domain/timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

interface ProjectDetailsFieldsProps {
  form: UseFormReturn<ProjectDetails>;
  isNew?: boolean;
}

export function ProjectDetailsFields({ form, isNew = false }: ProjectDetailsFieldsProps) {
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: timeZoneField } = useController({ control, name: 'timeZone' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View className="gap-4">
      <FieldError message={errors.root?.message} />
      <FormField
        control={control}
        name="name"
        label="Project name"
        placeholder="e.g. Maple Ave Kitchen"
        autoCapitalize="words"
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('siteLabel')}
      />
      <FormField
        control={control}
        name="siteLabel"
        label="Site address"
        placeholder="Optional"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View>
        <Card>
          <ListRow
            icon={Globe}
            title={`Time zone: ${getZoneCity(timeZoneField.value)}`}
            subtitle="Due dates and reminders follow it"
            onPress={openSheet}
          />
        </Card>
        <FieldError message={errors.timeZone?.message} />
        <TimeZoneSheet
          value={timeZoneField.value}
          isVisible={isSheetVisible}
          onChange={timeZoneField.onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      </View>
    </View>
  );
}
