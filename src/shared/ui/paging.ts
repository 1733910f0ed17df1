const SWIPE_PROJECTION_SECONDS = 0.2;
const MIN_PAGE_FRACTION = 0.35;

/** Returns the page on which a swipe ends. `distance` is in pages and `velocity` in pages a second. */
export function getPageAfterSwipe(
  index: number,
  pageCount: number,
  distance: number,
  velocity: number,
): number {
  'worklet';
  const projectedDistance = distance + velocity * SWIPE_PROJECTION_SECONDS;
  const step = Math.abs(projectedDistance) < MIN_PAGE_FRACTION ? 0 : -Math.sign(projectedDistance);
  return Math.min(Math.max(index + step, 0), pageCount - 1);
}
