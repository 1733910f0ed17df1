import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { createDraftStore } from '../../sync/useDraft';
import { eraseTeamOnlyEdits } from '../teamOnlyEdits';

test.each([
  ['an edit of a team-only item', { notes: 'Margin', base: { visibility: 'team' } }, false],
  ['an edit that hides its item', { visibility: 'team', base: { visibility: 'everyone' } }, false],
  ['an edit for everyone', { notes: 'Brass', base: { visibility: 'everyone' } }, true],
  ['a new team-only post', { text: 'Margin', visibility: 'team' }, true],
])('the draft of %s', async (_name, draft, isKept) => {
  const services = createMemoryServices();
  const store = createDraftStore(services.storage, 'marco', 'oak', 'draft');
  await store.saveDraft(draft);
  await eraseTeamOnlyEdits(services, 'marco', 'oak');
  expect(await store.readDraft()).toEqual(isKept ? draft : undefined);
});
