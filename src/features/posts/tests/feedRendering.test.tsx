import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { AccessTokens } from '../../../shared/api/accessTokens';
import { ServicesContext } from '../../../shared/ports/services';
import { SessionContext } from '../../../shared/session/hooks';
import { SyncClient } from '../../../shared/sync/syncClient';
import { createProject } from '../../tasks/tests/fixtures';
import * as feed from '../domain/feed';
import { PostsScreen } from '../screens/PostsScreen';

const WAIT_OPTIONS = { timeout: 20_000 };
const project = createProject();
const services = createMemoryServices('http://kingpost.test');
const sync = new SyncClient(services, 'pro', new AccessTokens({ initialToken: 'token' }));

afterAll(() => {
  sync.stop();
  sync.queryClient.clear();
});

function createPost(text) {
  const createdAt = '2027-03-01T18:00:00.000Z';
  return { id: text, text, createdAt, authorId: 'pro', mediaIds: [], commentCount: 0 };
}

/** Pulls a collection from a server that answers with `items`. */
function pullRows(collection, items) {
  const page = { items, deletedIds: [], nextCursor: null, syncToken: 'token', isReset: false };
  global.fetch = async () => Response.json(page);
  return sync.cache.getProjectSources(project.id).collections[collection].pull();
}

function renderFeed() {
  render(
    <ServicesContext value={services}>
      <SessionContext value={{ user: { id: 'pro' }, sync }}>
        <QueryClientProvider client={sync.queryClient}>
          <NavigationContainer>
            <PostsScreen project={project} />
          </NavigationContainer>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );
}

test('an incoming comment renders only the row of its post', async () => {
  await pullRows('posts', ['First', 'Second', 'Third'].map(createPost));
  await pullRows('comments', []);
  await pullRows('media', []);
  renderFeed();
  await screen.findByText('First', {}, WAIT_OPTIONS);
  // Each render of a row calls isLongText with the text of its post.
  const isLongText = jest.spyOn(feed, 'isLongText');

  await act(() => pullRows('comments', [{ id: 'comment', parentId: 'Second' }]));

  await screen.findByLabelText('Open post, 1 comment', {}, WAIT_OPTIONS);
  expect(new Set(isLongText.mock.calls.flat())).toEqual(new Set(['Second']));
});
