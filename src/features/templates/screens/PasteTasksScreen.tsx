import Circle from 'lucide-react-native/icons/circle';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  CardGroup,
  Header,
  ListRow,
  ScrollScreen,
  SectionLabel,
  SegmentedRow,
  Text,
  TextField,
} from '../../../shared/ui';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { ProjectGate, type ProjectView } from '../../projects';
import { usePasteTasksScreen, type PastedType } from '../hooks/usePasteTasksScreen';

const FIELD_MAX_HEIGHT = 180;

const typeSegments: { value: PastedType; label: string }[] = [
  { value: 'task', label: 'Tasks' },
  { value: 'punch', label: 'Punch items' },
];

function PasteTasks({ project, type }: { project: ProjectView; type: PastedType }) {
  const screen = usePasteTasksScreen(project, type);
  const { tasks, isTeamOnly } = screen;
  const noun = screen.type === 'punch' ? 'punch item' : 'task';
  return (
    <ScrollScreen
      header={<Header title="Paste a list" />}
      footer={
        <>
          <Text
            variant="secondary"
            color={isTeamOnly ? 'warning' : 'mutedText'}
            className="text-center"
          >
            {isTeamOnly
              ? 'Only the team will see these.'
              : 'Everyone on the project will see these.'}
          </Text>
          <Button
            label={tasks.length > 0 ? `Add ${formatCount(tasks.length, noun)}` : `Add ${noun}s`}
            isDisabled={tasks.length === 0 || project.archived}
            isBusy={screen.isAdding}
            onPress={screen.addTasks}
          />
        </>
      }
    >
      <View className="gap-3">
        <TextField
          label="Your list"
          placeholder={'Paste from a note, text or e-mail\nOne item on each line'}
          hint="Bullets, numbers and checkboxes are left out."
          multiline
          autoFocus
          style={{ maxHeight: FIELD_MAX_HEIGHT }}
          value={screen.text}
          error={screen.error}
          onChangeText={screen.setText}
        />
        <SegmentedRow segments={typeSegments} value={screen.type} onChange={screen.setType} />
        {project.role !== 'client' && (
          <CardGroup>
            <SwitchRow
              icon={Lock}
              title="Team only"
              isOn={isTeamOnly}
              onChange={screen.setIsTeamOnly}
            />
          </CardGroup>
        )}
      </View>
      {tasks.length > 0 && (
        <>
          <SectionLabel label="Preview" count={tasks.length} />
          <CardGroup>
            {tasks.map(({ title, notes }, index) => (
              <ListRow
                key={index}
                icon={Circle}
                title={title}
                subtitle={notes ? 'The whole line goes in its notes' : undefined}
              />
            ))}
          </CardGroup>
        </>
      )}
    </ScrollScreen>
  );
}

export function PasteTasksScreen({ route: { params } }: ScreenProps<'PasteTasks'>) {
  return (
    <ProjectGate projectId={params.projectId}>
      {project => <PasteTasks project={project} type={params.type ?? 'task'} />}
    </ProjectGate>
  );
}
