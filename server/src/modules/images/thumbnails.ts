import sharp, { type Sharp } from 'sharp';
import type { Context } from '../../context.js';
import { removeTemporaryFile, writeTemporaryFile } from './temporaryFiles.js';

export const FEED_LONGEST_SIDE = 1080;
/** Grid cells are squares that crop the picture, so the shorter side decides their sharpness. */
const GRID_SHORTEST_SIDE = 400;

export interface ThumbnailPaths {
  feed: string;
  grid: string;
}

/** Decodes `image` once, to sRGB pixels on white in the size of the feed thumbnail. */
export async function decodeForThumbnails(image: Sharp): Promise<Sharp> {
  const { data, info } = await image
    .resize(FEED_LONGEST_SIDE, FEED_LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Writes both thumbnails as JPEG files, or neither. */
export async function writeThumbnails(context: Context, image: Sharp): Promise<ThumbnailPaths> {
  const feedBytes = await image.clone().jpeg().toBuffer();
  const gridBytes = await image
    .resize(GRID_SHORTEST_SIDE, GRID_SHORTEST_SIDE, { fit: 'outside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  const feed = await writeTemporaryFile(context, feedBytes);
  try {
    return { feed, grid: await writeTemporaryFile(context, gridBytes) };
  } catch (error) {
    await removeTemporaryFile(feed);
    throw error;
  }
}
