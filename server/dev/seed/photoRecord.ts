import { readFile } from 'node:fs/promises';
import { DAY_MS } from '../../src/context.js';
import type { Caller } from '../../src/http/route.js';
import type { DemoProject } from './demoProject.js';

const PHOTOS = [
  [96, 'house-exterior', 'Exterior', 'Daily log', 'North side, before the excavation'],
  [96, 'deck-framing', 'Exterior', 'Framing', 'The old deck, with its boards off'],
  [68, 'oak-flooring', 'Living', 'Daily log', 'Existing floor to match'],
  [12, 'wall-framing', 'Bath', 'Framing', 'Blocking for the grab bar, 34" up'],
  [12, 'plumbing-rough-in', 'Bath', 'Plumbing', 'Supply lines and vent behind the vanity'],
  [12, 'bath-tile', 'Bath', 'Tile', 'Tile to match, in the upstairs bath'],
] as const;

/** Adds captioned library photos to Docs, some of them from before the project began. */
export async function seedPhotoRecord(demo: DemoProject, uploader: Caller): Promise<void> {
  for (const [index, [daysAgo, name, room, category, caption]] of PHOTOS.entries()) {
    const bytes = await readFile(new URL(`../photos/${name}.jpg`, import.meta.url));
    await demo.uploadFile(uploader, `IMG_${4101 + index}.jpg`, bytes, {
      ...demo.getLabelIds([room, category]),
      takenAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
      caption,
    });
  }
}
