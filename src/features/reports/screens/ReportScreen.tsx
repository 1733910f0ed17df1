import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hammer from 'lucide-react-native/icons/hammer';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { View } from 'react-native';
import type { FilterSelection } from '../../../shared/filters/matching';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  Card,
  FieldError,
  Header,
  IconTile,
  ListRow,
  Pill,
  ScrollScreen,
  SectionLabel,
  SegmentedRow,
  Text,
} from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { ChoiceSection } from '../components/ChoiceSection';
import { UnsentWorkNotice } from '../components/UnsentWorkNotice';
import { formatTeamOnlyChoice } from '../domain/omissions';
import { useReportScreen } from '../hooks/useReportScreen';

const reports = [
  {
    value: 'task-list',
    label: 'Tasks',
    icon: ListChecks,
    tone: 'info',
    title: 'Who does what, and when',
    description: 'Each task with its assignee, dates, status and notes.',
  },
  {
    value: 'punch-list',
    label: 'Punch list',
    icon: Hammer,
    tone: 'warning',
    title: 'Ready to hand to a trade',
    description:
      'Each item before and after, with its assignee, status and notes, and a line to sign off.',
  },
  {
    value: 'selections',
    label: 'Selections',
    icon: SwatchBook,
    tone: 'selection',
    title: 'Who approved what',
    description: 'Each decision with its photo, who approved it and when.',
  },
  {
    value: 'change-orders',
    label: 'Changes',
    icon: FilePenLine,
    tone: 'success',
    title: 'Every extra, and the total',
    description:
      'Each change order with its scope, price, days and signature, and the selections that have a price.',
  },
] as const;

const groupChoices = [
  { label: 'Room', value: 'room' },
  { label: 'Assignee', value: 'assignee' },
] as const;

const teamOnlyChoices = [
  { label: 'Leave out', value: false },
  { label: 'Include', value: true },
];

function ReportForm({ project, filter }: { project: ProjectView; filter: FilterSelection }) {
  const {
    options,
    filterNames,
    teamOnlyCount,
    unsentWorkMessage,
    download,
    changeOptions,
    shareReport,
  } = useReportScreen(project, filter);
  const { icon, tone, title, description } = reports.find(
    report => report.value === options.report,
  )!;
  return (
    <ScrollScreen
      header={<Header title="Report" />}
      footer={
        <>
          <FieldError message={download.errorMessage} />
          <Button
            label={unsentWorkMessage ? 'Share without unsent changes' : 'Share PDF'}
            icon={Share}
            isBusy={download.isRunning}
            onPress={shareReport}
          />
        </>
      }
    >
      <UnsentWorkNotice message={unsentWorkMessage} />
      <SegmentedRow
        segments={reports}
        value={options.report}
        onChange={report => changeOptions({ report })}
      />
      <Card className="mt-3 py-1">
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={description}
        />
      </Card>

      <SectionLabel label={filterNames.length === 0 ? 'Items' : 'Filtered by'} />
      {filterNames.length === 0 ? (
        <Text color="mutedText">
          {options.report === 'change-orders'
            ? 'All of them, so that they add up to the total.'
            : 'All of them. Filter the task list first for a shorter report.'}
        </Text>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {filterNames.map((name, index) => (
            <Pill key={index} label={name} tone="info" />
          ))}
        </View>
      )}

      {(options.report === 'task-list' || options.report === 'punch-list') && (
        <ChoiceSection
          title="Group by"
          choices={groupChoices}
          value={options.groupBy}
          onChange={groupBy => changeOptions({ groupBy })}
        />
      )}

      {project.role !== 'client' && (
        <>
          <ChoiceSection
            title="Team-only items"
            choices={teamOnlyChoices}
            value={options.includeTeamOnly}
            onChange={includeTeamOnly => changeOptions({ includeTeamOnly })}
          />
          <Text
            variant="secondary"
            color={options.includeTeamOnly ? 'warning' : 'mutedText'}
            className="mt-1"
          >
            {formatTeamOnlyChoice(options.includeTeamOnly, teamOnlyCount)}
          </Text>
        </>
      )}
    </ScrollScreen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { projectId, filter } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {project => <ReportForm project={project} filter={filter} />}
    </ProjectGate>
  );
}
