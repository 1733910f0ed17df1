import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import { ActionSheet, Button } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';

/** Leads from a new task to the ways of adding many. */
export function AddSeveralButton({
  project,
  type,
}: {
  project: ProjectView;
  type: 'task' | 'punch';
}) {
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const projectId = project.id;
  const hasTemplates = type === 'task' && project.can('manageProject');
  const openPaste = () => navigation.navigate('PasteTasks', { projectId, type });

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        label={hasTemplates ? 'Add several' : 'Paste a list'}
        variant="link"
        size="compact"
        className="-my-3 -mr-2"
        onPress={hasTemplates ? openSheet : openPaste}
      />
      <ActionSheet
        title="Add several tasks"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          {
            label: 'Paste a list',
            detail: 'One task for each line',
            icon: ClipboardList,
            onPress: openPaste,
          },
          {
            label: 'Use a template',
            detail: 'Kitchen, bathroom, addition, deck or an earlier job',
            icon: LayoutTemplate,
            onPress: () => navigation.navigate('AddTemplate', { projectId }),
          },
        ]}
      />
    </>
  );
}
