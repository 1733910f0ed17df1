import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { unwrapReply } from '../../../shared/api/client';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { mergeList } from '../../../shared/sync/changes/base';
import { diffFields } from '../../../shared/sync/diffFields';
import { createSubmitHandler } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';
import { workCalendarSchema } from '../domain/workCalendar';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useState } from 'react';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function useWorkingDaysScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { api, puller } = useSync();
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
      // Another Pro's changes since `base` are preserved.
      const body = {
        ...diffFields(values, base),
        daysOff: mergeList(project.daysOff, values.daysOff, base.daysOff),
      };
      await unwrapReply(
        api.PATCH('/projects/{id}', { params: { path: { id: project.id } }, body }),
      );
      await puller.handleProjectEvent(project.id, ['project']);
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
