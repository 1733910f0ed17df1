import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { getUserMessage } from '../../../shared/api/errors';
import type { ProjectSummary, Schemas } from '../../../shared/api/types';
import type { MediaRow } from '../../../shared/sync/collections';
import { Button, CardGroup, Icon, Text } from '../../../shared/ui';
import { AudienceRow } from '../../projects';
import type { TransferMode } from '../hooks/useFileActions';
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
  mode: TransferMode;
  /** At least one file, all of one project. */
  files: MediaRow[];
  description: string;
  isVisible: boolean;
  onClose: () => void;
  onSubmit: (targetName: string, body: Schemas['TransferMedia']) => void;
}

export function TransferSheet(props: TransferSheetProps) {
  const { mode, files, description, isVisible, onClose, onSubmit } = props;
  const form = useTransferForm(files);
  const { targets, target, clients, visibility } = form;

  function submit() {
    if (!target) return;
    onClose();
    onSubmit(target.name, { targetProjectId: target.id, visibility });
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
      isVisible={isVisible}
      onClose={onClose}
      footer={targets.length > 0 && footer}
    >
      <Text color="mutedText" className="mb-3">
        {targets.length > 0
          ? description
          : `There is no other project that you can ${mode} ${files.length > 1 ? 'these files' : 'this file'} to.`}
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
