import { createStore } from 'zustand/vanilla';
import { dialogStore } from '../../ui/dialog';
import { confirmDeletion } from '../confirmDeletion';

function getMessage(operations) {
  const outbox = { store: createStore(() => ({ operations })) };
  void confirmDeletion({ outbox }, { rowId: 'post', title: 'Delete?', effect: 'It goes.' });
  return dialogStore.getState().request.message;
}

const change = { type: 'post.create', rowId: 'post', body: {} };

test('the deletion of a sent item promises Recently deleted', () => {
  expect(getMessage([{ change, state: 'acknowledged' }])).toMatch('Recently deleted');
});

test.each(['waiting', 'failed'])('the deletion of a %s creation is called final', state => {
  expect(getMessage([{ change, state }])).toMatch("can't be restored");
});
