import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import type { Label } from '../../../shared/api/types';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  CardSegment,
  FloatingButton,
  Header,
  IconButton,
  Screen,
  Text,
  useListPadding,
} from '../../../shared/ui';
import { ArchivedNotice } from '../components/ArchivedNotice';
import { LabelNameSheet } from '../components/LabelNameSheet';
import { ManagerGate } from '../components/ManagerGate';
import { ReassignmentSheet } from '../components/ReassignmentSheet';
import { labelKinds, type LabelKind } from '../domain/labels';
import type { ProjectView } from '../domain/projectView';
import { useLabelsScreen } from '../hooks/useLabelsScreen';

const introductions: Record<LabelKind, string> = {
  room: 'Rooms say where on the site a post, task or document belongs.',
  category: 'Categories say which trade or topic a post or document is about.',
};

interface LabelRowProps {
  label: Label;
  isEditable: boolean;
  onRename: (label: Label) => void;
  onDelete: (label: Label) => void;
}

function LabelRow({ label, isEditable, onRename, onDelete }: LabelRowProps) {
  return (
    <View className="min-h-[52px] flex-row items-center py-1 pl-4 pr-1">
      <Text weight="medium" className="flex-1">
        {label.name}
      </Text>
      {isEditable && (
        <>
          <IconButton
            icon={Pencil}
            label={`Rename ${label.name}`}
            color="mutedText"
            size={18}
            onPress={() => onRename(label)}
          />
          <IconButton
            icon={Trash2}
            label={`Delete ${label.name}`}
            color="mutedText"
            size={18}
            onPress={() => onDelete(label)}
          />
        </>
      )}
    </View>
  );
}

function LabelList({ project, kind }: { project: ProjectView; kind: LabelKind }) {
  const screen = useLabelsScreen(project, kind);
  const { labels, selectedLabel, otherLabels, visibleSheet, closeSheet } = screen;
  const isEditable = project.can('manageProject');
  return (
    <Screen>
      <Header title={labelKinds[kind].title} />
      {project.archived && <ArchivedNotice className="mx-4 mb-2" />}
      <FlashList
        data={labels}
        keyExtractor={label => label.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListPadding()}
        ListHeaderComponent={
          <Text color="mutedText" className="mb-3 mt-1">
            {introductions[kind]}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === labels.length - 1}>
            <LabelRow
              label={item}
              isEditable={isEditable}
              onRename={screen.openNameSheet}
              onDelete={screen.startDeletion}
            />
          </CardSegment>
        )}
      />
      {isEditable && <FloatingButton label={`Add ${kind}`} onPress={screen.openNameSheet} />}
      <LabelNameSheet
        kind={kind}
        currentName={selectedLabel?.name}
        otherNames={otherLabels.map(label => label.name)}
        isVisible={visibleSheet === 'name'}
        onSubmit={screen.saveName}
        onClose={closeSheet}
      />
      {selectedLabel && (
        <ReassignmentSheet
          key={selectedLabel.id}
          kind={kind}
          label={selectedLabel}
          usageText={screen.usageText}
          otherLabels={otherLabels}
          isVisible={visibleSheet === 'reassignment'}
          onSubmit={screen.deleteLabel}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const { projectId, kind } = route.params;
  return (
    <ManagerGate projectId={projectId}>
      {project => <LabelList project={project} kind={kind} />}
    </ManagerGate>
  );
}
