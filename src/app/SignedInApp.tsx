import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { accountScreens } from '../features/account';
import { clientScreens } from '../features/clients';
import { documentScreens, KeptFileDownloads } from '../features/documents';
import { NotificationHandler } from '../features/inbox';
import { memberScreens } from '../features/members';
import { OutboxNotices, outboxScreens } from '../features/outbox';
import { photoBatchScreens } from '../features/photoBatch';
import { PhotoImportProgress, photoScreens } from '../features/photos';
import { planScreens } from '../features/plans';
import { postScreens } from '../features/posts';
import { projectScreens, ReadMarkSender, TeamOnlyEditEraser } from '../features/projects';
import { reportScreens } from '../features/reports';
import { searchScreens } from '../features/search';
import { taskScreens } from '../features/tasks';
import { templateScreens } from '../features/templates';
import type { User } from '../shared/api/types';
import { defineScreen } from '../shared/navigation/routes';
import { SessionContext } from '../shared/session/hooks';
import type { SyncClient } from '../shared/sync/syncClient';
import { fileScreen } from './FileScreen';
import { LinkHandler } from './LinkHandler';
import { ProjectScreen } from './ProjectScreen';
import { StackNavigation } from './StackNavigation';
import { TabsScreen } from './TabsScreen';

const screens = [
  defineScreen('Tabs', TabsScreen),
  defineScreen('Project', ProjectScreen),
  ...projectScreens,
  ...templateScreens,
  ...memberScreens,
  ...postScreens,
  ...clientScreens,
  ...taskScreens,
  fileScreen,
  ...documentScreens,
  ...planScreens,
  ...photoScreens,
  ...photoBatchScreens,
  ...accountScreens,
  ...outboxScreens,
  ...searchScreens,
  ...reportScreens,
];

export function SignedInApp({ session }: { session: { user: User; sync: SyncClient } }) {
  const { sync } = session;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void sync.resume();
    });
    return () => subscription.remove();
  }, [sync]);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={sync.queryClient}>
        <StackNavigation screens={screens}>
          <LinkHandler isSignedIn />
          <ReadMarkSender />
          <TeamOnlyEditEraser />
          <NotificationHandler />
          <OutboxNotices />
          <KeptFileDownloads />
        </StackNavigation>
        <PhotoImportProgress />
      </QueryClientProvider>
    </SessionContext>
  );
}
