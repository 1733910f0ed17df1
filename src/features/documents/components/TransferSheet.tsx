import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { getUserMessage } from '../../../shared/api/errors';
import type { ProjectSummary } from '../../../shared/api/types';
import type { MediaRow } from '../../../shared/sync/collections';
import { Button, CardGroup, Icon, Text } from '../../../shared/ui';
import { AudienceRow } from '../../projects';
import type { FileActions, TransferMode } from '../hooks/useFileActions';
import { useTransferForm } from '../hooks/useTransferForm';
import { FormSheet } from './FormSheet';

const modeLabels = { copy: 'Copy', move: 'Move' };

interface TargetRowProps {
  project: ProjectSummary;
  isSelected: boolean;
  onPress: () => void;
}

function TargetRow({ project, isSelected, onPress }: TargetRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={project.name}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 active:bg-muted"
    >
      <View className="flex-1">
        <Text weight="medium">{project.name}</Text>
        {project.siteLabel ? (
          <Text variant="secondary" color="mutedText">
            {project.siteLabel}
          </Text>
        ) : null}
      </View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'link' : 'outline'}
        size={22}
      />
    </Pressable>
  );
}

interface TransferSheetProps {
  file: MediaRow;
  actions: FileActions;
  mode: TransferMode;
}

export function TransferSheet({ file, actions, mode }: TransferSheetProps) {
  const form = useTransferForm(file);
  const { targets, target, clients, visibility } = form;

  function submit() {
    if (!target) return;
    actions.closeSheet();
    actions.transfer(file, mode, target.name, { targetProjectId: target.id, visibility });
  }

  // The audience stays in sight beside the button, however long the list of projects is.
  const footer = (
    <>
      {target && clients && (
        <View className="-mt-5 mb-1">
          <AudienceRow
            value={visibility}
            clients={clients}
            isClient={target.role === 'client'}
            onChange={target.role === 'client' ? undefined : form.setVisibility}
          />
        </View>
      )}
      {target && !clients && (
        <Text variant="secondary" color={form.error ? 'danger' : 'mutedText'}>
          {form.error ? getUserMessage(form.error) : `Checking who is in ${target.name}…`}
        </Text>
      )}
      <Button label={modeLabels[mode]} isDisabled={!clients} onPress={submit} />
    </>
  );

  return (
    <FormSheet
      title={`${modeLabels[mode]} to project`}
      isVisible={actions.visibleSheet === mode}
      onClose={actions.closeSheet}
      footer={targets.length > 0 && footer}
    >
      <Text color="mutedText" className="mb-3">
        {targets.length > 0
          ? file.fileName
          : `There is no other project that you can ${mode} this file to.`}
      </Text>
      {targets.length > 0 && (
        <View role="radiogroup" aria-label="Project">
          <CardGroup>
            {targets.map(project => (
              <TargetRow
                key={project.id}
                project={project}
                isSelected={project.id === target?.id}
                onPress={() => form.selectTarget(project.id)}
              />
            ))}
          </CardGroup>
        </View>
      )}
    </FormSheet>
  );
}
