import { useState } from 'react';
import { serializeCalendarDate } from '../../../shared/calendar/dateFormats';
import { addWorkingDays, DEFAULT_CALENDAR } from '../../../shared/calendar/workingDays';
import type { TemplateSource } from '../../../shared/navigation/templateRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { NewProjectForm } from '../../projects';
import { SourceFields } from '../components/SourceFields';
import { useSourceProject } from '../hooks/useSourceProject';

export function NewProjectScreen() {
  const navigation = useAppNavigation();
  const today = serializeCalendarDate(new Date());
  const [source, setSource] = useState<TemplateSource>();
  const [startDate, setStartDate] = useState(() => addWorkingDays(DEFAULT_CALENDAR, today, 1));
  const original = useSourceProject(source);

  function openProject(projectId: string) {
    navigation.replace('Project', { projectId });
    if (source) navigation.navigate('AddTemplate', { projectId, source, startDate });
  }

  return (
    <NewProjectForm
      original={original.project}
      isOriginalLoading={original.projectId !== undefined && !original.project && !original.error}
      onCreated={openProject}
    >
      <SourceFields
        source={source}
        startDate={startDate}
        today={today}
        onChangeSource={setSource}
        onChangeStartDate={setStartDate}
        onClearSource={() => setSource(undefined)}
      />
    </NewProjectForm>
  );
}
