import type { Region } from '../../../database/tables/sheetColumns.js';
import type { PageText } from './pageText.js';

const DATE = /\b(?:\d{1,2}[-/.]\d{1,2}[-/.](?:\d{2}|\d{4})|\d{4}-\d{2}-\d{2})\b/;
const TIME = /\b\d{1,2}:\d{2}\b/;
const CORNER_START = 0.75;
const MAX_REGION_COUNT = 20;

/** Finds the issue date in the title block and plot time stamps, which every printing changes. */
export function findDateRegions({ width, height, runs }: PageText): Region[] {
  return runs
    .filter(({ text, right, bottom }) => {
      const isInCorner = right > width * CORNER_START && bottom > height * CORNER_START;
      return DATE.test(text) && (isInCorner || TIME.test(text));
    })
    .slice(0, MAX_REGION_COUNT)
    .map(({ left, top, right, bottom, fontSize }) => {
      const margin = fontSize / 4;
      return {
        left: (left - margin) / width,
        top: (top - margin) / height,
        right: (right + margin) / width,
        bottom: (bottom + margin) / height,
      };
    });
}
