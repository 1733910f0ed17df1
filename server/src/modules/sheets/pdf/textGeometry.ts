/** In points from the top left corner of the upright page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Adjacent characters of one size on one line. */
export interface TextRun extends Box {
  text: string;
  fontSize: number;
  /** The reading direction on the upright page, in clockwise quarter turns from left-to-right. */
  quarterTurns: number;
}

const MAX_FONT_SIZE_RATIO = 1.1;

/** The distances between two boxes along each axis. An overlap is negative. */
export function measureGaps(first: Box, second: Box): { x: number; y: number } {
  return {
    x: Math.max(first.left - second.right, second.left - first.right),
    y: Math.max(first.top - second.bottom, second.top - first.bottom),
  };
}

export function hasSameStyle(first: TextRun, second: TextRun): boolean {
  const sizes = [first.fontSize, second.fontSize];
  return (
    first.quarterTurns === second.quarterTurns &&
    Math.max(...sizes) <= Math.min(...sizes) * MAX_FONT_SIZE_RATIO
  );
}

export function joinBoxes(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** The shortest distance between two boxes, which is 0 when they overlap. */
export function measureDistance(first: Box, second: Box): number {
  const { x, y } = measureGaps(first, second);
  return Math.hypot(Math.max(0, x), Math.max(0, y));
}

/** The gaps between two runs in the reading direction of `first`, and at a right angle to it. */
export function measureLineGaps(first: TextRun, second: TextRun) {
  const { x, y } = measureGaps(first, second);
  return first.quarterTurns % 2 === 0 ? { along: x, across: y } : { along: y, across: x };
}
