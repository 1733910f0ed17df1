import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Download from 'lucide-react-native/icons/download';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { formatCount } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CardGroup, Header, ListRow, ScrollScreen, SectionLabel } from '../../../shared/ui';
import { ArchivedNotice } from '../components/ArchivedNotice';
import { ClientSettings } from '../components/ClientSettings';
import { CurrencyRow } from '../components/CurrencyRow';
import { ManagerGate } from '../components/ManagerGate';
import type { ProjectView } from '../domain/projectView';
import { getZoneCity } from '../domain/timeZones';
import { formatWorkCalendar } from '../domain/workCalendar';
import { useProjectSettingsScreen } from '../hooks/useProjectSettingsScreen';

function ProjectSettings({ project }: { project: ProjectView }) {
  const actions = useProjectSettingsScreen(project);
  const openDetails = project.archived ? undefined : actions.openDetails;
  return (
    <ScrollScreen header={<Header title="Settings" />}>
      {project.archived && <ArchivedNotice className="mb-3" />}
      <CardGroup>
        <ListRow
          icon={House}
          title={project.name}
          subtitle={project.siteLabel ?? 'No site address'}
          onPress={openDetails}
        />
        <ListRow
          icon={Globe}
          title="Time zone"
          subtitle={getZoneCity(project.timeZone)}
          onPress={openDetails}
        />
        <ListRow
          icon={CalendarDays}
          title="Working days"
          subtitle={formatWorkCalendar(project)}
          onPress={project.archived ? undefined : actions.openWorkingDays}
        />
        <CurrencyRow project={project} />
      </CardGroup>

      <ClientSettings project={project} />

      <SectionLabel label="Organize" />
      <CardGroup>
        <ListRow
          icon={DoorOpen}
          title="Rooms"
          subtitle={formatCount(project.rooms.length, 'room')}
          onPress={() => actions.openLabels('room')}
        />
        <ListRow
          icon={Tag}
          title="Categories"
          subtitle={formatCount(project.categories.length, 'category', 'categories')}
          onPress={() => actions.openLabels('category')}
        />
      </CardGroup>

      <SectionLabel label="Records" />
      <CardGroup>
        <ListRow
          icon={FilePenLine}
          title="Change orders"
          subtitle="Extras, credits and their total"
          onPress={actions.openChangeOrders}
        />
        <ListRow
          icon={Trash2}
          title="Recently deleted"
          subtitle="Kept for 30 days"
          onPress={actions.openRecentlyDeleted}
        />
        <ListRow
          icon={Download}
          title="Export project"
          subtitle="Posts, tasks and files in one ZIP"
          onPress={actions.openExport}
        />
      </CardGroup>

      <SectionLabel label="Wrap up" />
      <CardGroup>
        <ListRow
          icon={PackageCheck}
          title="Client packet"
          subtitle="Nothing team-only, ready to hand over"
          onPress={actions.openClientPacket}
        />
        <ListRow
          icon={project.archived ? ArchiveRestore : Archive}
          title={project.archived ? 'Unarchive project' : 'Archive project'}
          subtitle={project.archived ? 'Allows changes and reminders again' : 'Makes it read-only'}
          trailing={null}
          onPress={project.archived ? actions.unarchive : actions.archive}
        />
        <ListRow
          icon={LogOut}
          title="Leave project"
          isDestructive
          trailing={null}
          onPress={actions.leave}
        />
        {project.archived && (
          <ListRow
            icon={Trash2}
            title="Delete project"
            isDestructive
            onPress={actions.openDeletion}
          />
        )}
      </CardGroup>
    </ScrollScreen>
  );
}

export function ProjectSettingsScreen({ route }: ScreenProps<'ProjectSettings'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <ProjectSettings project={project} />}
    </ManagerGate>
  );
}
