import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { diffFields } from '../../../shared/sync/diffFields';
import { createSubmitHandler } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';
import { workCalendarSchema } from '../domain/workCalendar';
import { useDiscardConfirmation } from './useDiscardConfirmation';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function useWorkingDaysScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const [base] = useState({ workingDays: project.workingDays, daysOff: project.daysOff });
  const form = useForm({ resolver: zodResolver(workCalendarSchema), defaultValues: base });
  const [workingDays, daysOff] = useWatch({
    control: form.control,
    name: ['workingDays', 'daysOff'],
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const { allowLeaving } = useDiscardConfirmation(isDirty);

  const submit = createSubmitHandler(form, async values => {
    if (isDirty) {
      const body = { ...diffFields(values, base), base: { daysOff: base.daysOff } };
      await sync.enqueue({
        type: 'calendar.update',
        projectId: project.id,
        rowId: project.id,
        body,
      });
    }
    allowLeaving();
    navigation.goBack();
  });

  function toggleWeekday(weekday: number) {
    const otherDays = workingDays.filter(day => day !== weekday);
    const days = workingDays.includes(weekday) ? otherDays : [...otherDays, weekday].sort();
    form.setValue('workingDays', days, CHANGE_OPTIONS);
  }

  return {
    workingDays,
    daysOff,
    errors,
    isSubmitting,
    submit,
    toggleWeekday,
    addDayOff: (date: string) =>
      form.setValue('daysOff', [...new Set([...daysOff, date])].sort(), CHANGE_OPTIONS),
    removeDayOff: (date: string) =>
      form.setValue(
        'daysOff',
        daysOff.filter(day => day !== date),
        CHANGE_OPTIONS,
      ),
  };
}
