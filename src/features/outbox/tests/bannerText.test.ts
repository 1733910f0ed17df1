import { getBannerText } from '../domain/bannerText';

test.each([
  [false, 2, 0, undefined],
  [true, 0, 0, "You're offline. You can keep working."],
  [true, 1, 0, "You're offline. 1 change will send later."],
  [true, 2, 0, "You're offline. 2 changes will send later."],
  [false, 0, 1, "1 change wasn't sent."],
  [true, 3, 2, "You're offline. 2 changes weren't sent."],
])('offline %s with %i waiting and %i failed', (isOffline, waitingCount, failedCount, text) => {
  expect(getBannerText({ isOffline, waitingCount, failedCount })).toBe(text);
});

test('a slow send shows while online', () => {
  expect(getBannerText({ isDelayed: true, waitingCount: 2, failedCount: 0 })).toBe(
    'Still sending 2 changes…',
  );
});

test('an outdated app asks for an update instead of a signal', () => {
  expect(getBannerText({ isOffline: true, isUpdateRequired: true })).toMatch(/^Update Kingpost/);
});
