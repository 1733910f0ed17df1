import type { TextRun } from '../pdf/textGeometry.js';

export interface PageText {
  /** In points. */
  width: number;
  height: number;
  runs: TextRun[];
}

function rotateCounterclockwise({ width, height, runs }: PageText): PageText {
  return {
    width: height,
    height: width,
    runs: runs.map(run => ({
      ...run,
      left: run.top,
      right: run.bottom,
      top: width - run.right,
      bottom: width - run.left,
      quarterTurns: (run.quarterTurns + 3) % 4,
    })),
  };
}

/** Rotates a sheet that was printed sideways, so that most of its characters read left to right. */
export function rotateToReadingDirection(page: PageText): PageText {
  const characterCounts = [0, 1, 2, 3].map(quarterTurns =>
    page.runs.reduce(
      (count, run) => count + (run.quarterTurns === quarterTurns ? run.text.length : 0),
      0,
    ),
  );
  const turnCount = characterCounts.indexOf(Math.max(...characterCounts));
  let rotatedPage = page;
  for (let turn = 0; turn < turnCount; turn++) rotatedPage = rotateCounterclockwise(rotatedPage);
  return rotatedPage;
}

export function getMedianFontSize({ runs }: PageText): number {
  const sizes = runs.map(run => run.fontSize).sort((first, second) => first - second);
  return sizes[Math.floor((sizes.length - 1) / 2)] ?? 0;
}
