import { getReview, isRetryable } from '../domain/reviews';

function createRefusal(errorCode, type, body) {
  return { state: 'failed', errorCode, userMessage: 'Refused', change: { type, body } };
}

test('confirming a widened audience changes only the visibility of the base', () => {
  const base = { visibility: 'team', text: 'Old' };
  const review = getReview(createRefusal('audience_widened', 'post.update', { base }), undefined);
  expect(review.confirmation.fields).toEqual({ base: { visibility: 'everyone', text: 'Old' } });
});

test('confirming a version records the current version as seen', () => {
  const refusal = createRefusal('version_changed', 'media.addVersion', {
    base: { versionNumber: 1 },
  });
  const review = getReview(refusal, { collection: 'media', row: { versionNumber: 3 } });
  expect(review.confirmation.fields).toEqual({ base: { versionNumber: 3 } });
});

test('an edit of changed options names the current ones', () => {
  const row = { options: [{ name: 'Quartz' }, { name: 'Granite' }] };
  const review = getReview(createRefusal('options_changed', 'task.update', {}), {
    collection: 'tasks',
    row,
  });
  expect(review.message).toContain('Quartz, Granite');
});

test('an approval of a changed selection cannot be confirmed from its card', () => {
  const review = getReview(createRefusal('selection_changed', 'task.decide', {}), undefined);
  expect(review).toEqual({ message: 'Refused' });
});

test('a change that needs a review is not retried', () => {
  expect(isRetryable(createRefusal('audience_widened', 'comment.create', {}))).toBe(false);
});
