import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { ApiUser } from '../../../../dev/testing/apiUser';
import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { ServerProcess } from '../../../../dev/testing/serverProcess';
import { ServicesContext } from '../../../shared/ports/services';
import { SessionContext } from '../../../shared/session/hooks';
import { SessionManager } from '../../../shared/session/sessionManager';
import { ProjectGate } from '../../projects';
import * as feed from '../domain/feed';
import { PostsScreen } from '../screens/PostsScreen';

const WAIT_OPTIONS = { timeout: 20_000 };
const server = new ServerProcess();
let session;

beforeAll(() => server.start(), 120_000);
afterAll(async () => {
  session?.sync.stop();
  session?.sync.queryClient.clear();
  await server.dispose();
});

async function renderFeed(user, projectId) {
  const services = createMemoryServices(server.url);
  const manager = new SessionManager(services);
  await manager.signIn(user.session);
  session = manager.store.getState();
  await session.sync.puller.pullProject(projectId);
  render(
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <QueryClientProvider client={session.sync.queryClient}>
          <NavigationContainer>
            <ProjectGate projectId={projectId}>
              {project => <PostsScreen project={project} />}
            </ProjectGate>
          </NavigationContainer>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );
}

test('an incoming comment renders only the row of its post', async () => {
  const user = await ApiUser.signUp(server.url, 'Dana Reyes');
  const project = await user.createProject();
  await user.createPost(project, { text: 'First' });
  const post = await user.createPost(project, { text: 'Second' });
  await user.createPost(project, { text: 'Third' });
  await renderFeed(user, project.id);
  await screen.findByText('First', {}, WAIT_OPTIONS);
  // Each render of a row calls isLongText with the text of its post.
  const isLongText = jest.spyOn(feed, 'isLongText');

  await act(async () => {
    const comment = { parentType: 'post', parentId: post.id, text: 'Looks good' };
    await user.request('POST', `/projects/${project.id}/comments`, comment);
    await session.sync.puller.handleProjectEvent(project.id);
  });

  await screen.findByLabelText('Open post, 1 comment', {}, WAIT_OPTIONS);
  expect(new Set(isLongText.mock.calls.flat())).toEqual(new Set(['Second']));
});
