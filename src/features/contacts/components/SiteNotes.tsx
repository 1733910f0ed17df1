import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useSync } from '../../../shared/session/hooks';
import {
  BottomSheet,
  Button,
  Card,
  createSubmitHandler,
  FieldError,
  FormField,
  IconButton,
  IconTile,
  ListRow,
  Text,
} from '../../../shared/ui';
import { TeamOnlyBadge, type ProjectView } from '../../projects';

const siteNotesSchema = z.object({ siteNotes: createTextSchema(limits.siteNotesLength) });

interface SiteNotesSheetProps {
  project: ProjectView;
  isVisible: boolean;
  onClose: () => void;
}

function SiteNotesSheet({ project, isVisible, onClose }: SiteNotesSheetProps) {
  const { api, puller } = useSync();
  const siteNotes = project.siteNotes ?? '';
  const form = useForm({ resolver: zodResolver(siteNotesSchema), defaultValues: { siteNotes } });
  // Text that was typed but not saved is still there when the sheet reopens.
  useEffect(() => form.reset({ siteNotes }), [form, siteNotes]);
  const submit = createSubmitHandler(form, async body => {
    await unwrapReply(api.PATCH('/projects/{id}', { params: { path: { id: project.id } }, body }));
    await puller.handleProjectEvent(project.id);
    onClose();
  });
  return (
    <BottomSheet
      title="Site notes"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Save" isBusy={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="siteNotes"
        label="Notes"
        placeholder="Lockbox code, parking, the dog…"
        hint="Only Pros and the team see this. Clients and job links don't."
        multiline
        autoFocus
      />
      <FieldError message={form.formState.errors.root?.message} />
    </BottomSheet>
  );
}

/** The project's team-only notes, such as the lockbox code. */
export function SiteNotes({ project }: { project: ProjectView }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isEditable = project.can('manageProject');
  const openSheet = () => setIsSheetVisible(true);
  if (!project.siteNotes && !isEditable) return null;
  return (
    <>
      <Card className="mt-3">
        {project.siteNotes ? (
          <View className="pb-3.5 pl-4">
            <View className="min-h-12 flex-row items-center gap-2 pr-1.5">
              <View className="flex-1 flex-row flex-wrap items-center gap-2">
                <Text role="heading" weight="semibold">
                  Site notes
                </Text>
                <TeamOnlyBadge visibility="team" />
              </View>
              {isEditable && (
                <IconButton
                  icon={Pencil}
                  label="Edit site notes"
                  color="link"
                  size={19}
                  onPress={openSheet}
                />
              )}
            </View>
            <Text selectable className="pr-4">
              {project.siteNotes}
            </Text>
          </View>
        ) : (
          <ListRow
            leading={<IconTile icon={KeyRound} tone="neutral" />}
            title="Add site notes"
            subtitle="Lockbox code or parking, for the team"
            onPress={openSheet}
          />
        )}
      </Card>
      {isEditable && (
        <SiteNotesSheet
          project={project}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
