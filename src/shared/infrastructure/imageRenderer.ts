import { read } from '@dr.pogodin/react-native-fs';
import { Image as ImageComponent, Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import { normalizeRotation, resolveTransform, rotateSize } from '../imaging/geometry';
import {
  detectImageFormat,
  HEADER_BYTE_COUNT,
  readOrientationCorrection,
} from '../imaging/imageHeader';
import { JPEG_QUALITY, type ImageRenderer } from '../ports/imageRenderer';
import { removeIfPresent, toAbsolutePath, toFileUri } from './fileStore';

// Hermes provides it, and React Native's types omit it.
declare function atob(base64: string): string;

/** Rendering holds up to three bitmaps of the source's size, and the system ends an app over its memory. */
const MAX_SOURCE_PIXELS = 52_000_000;

/** Awaits a step and registers its result for disposal. */
type TrackImage = (step: Promise<Image>) => Promise<Image>;

function decodeBase64(base64: string) {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

async function readHeader(uri: string): Promise<Uint8Array> {
  return decodeBase64(await read(toAbsolutePath(uri), HEADER_BYTE_COUNT, 0, 'base64'));
}

async function assertFitsInMemory(uri: string): Promise<void> {
  const { width, height } = await ImageComponent.getSize(uri);
  if (width * height > MAX_SOURCE_PIXELS)
    throw new Error(`"${uri}" is ${width} × ${height}, over ${MAX_SOURCE_PIXELS} pixels`);
}

/** iOS applies the EXIF orientation when it draws an image. Android ignores it. */
async function loadUprightImage(uri: string, trackImage: TrackImage): Promise<Image> {
  const loadImage = () => trackImage(Images.loadFromFileAsync(toAbsolutePath(uri)));
  if (Platform.OS === 'ios') return loadImage();

  const header = await readHeader(uri);
  if (detectImageFormat(header) === 'heic')
    throw new Error(`"${uri}" is HEIC, whose orientation cannot be read on Android`);
  const { rotation, isMirrored } = await readOrientationCorrection(header);
  let image = await loadImage();
  if (rotation !== 0) image = await trackImage(image.rotateAsync(rotation, false));
  return isMirrored ? trackImage(image.mirrorHorizontallyAsync()) : image;
}

function loadOverlay(base64: string, { width, height }: Image): Promise<Image> {
  const { buffer } = decodeBase64(base64);
  return Images.loadFromEncodedImageDataAsync({ buffer, width, height, imageFormat: 'png' });
}

export const nativeImageRenderer: ImageRenderer = {
  readHeader,

  async render({ uri, transform, format, overlay }) {
    await assertFitsInMemory(uri);
    const images: Image[] = [];
    const trackImage: TrackImage = async step => {
      const image = await step;
      images.push(image);
      return image;
    };
    try {
      let image = await loadUprightImage(uri, trackImage);
      // Even 0 degrees is needed: it makes iOS redraw upright pixels, and cropping uses raw pixels.
      image = await trackImage(image.rotateAsync(transform.rotation, false));
      const sourceSize = rotateSize(image, normalizeRotation(-transform.rotation));
      const { crop, outputSize } = resolveTransform(sourceSize, transform);
      const { width, height } = outputSize;
      image = await trackImage(
        image.cropAsync(crop.x, crop.y, crop.x + crop.width, crop.y + crop.height),
      );
      image = await trackImage(image.resizeAsync(width, height));
      if (overlay) {
        const overlayImage = await trackImage(loadOverlay(overlay, image));
        image = await trackImage(image.renderIntoAsync(overlayImage, 0, 0, width, height));
      }
      const path = await image.saveToTemporaryFileAsync(
        format === 'png' ? 'png' : 'jpg',
        JPEG_QUALITY,
      );
      return { uri: toFileUri(path), width, height, sourceSize };
    } finally {
      // Android steps can share one bitmap, so none is disposed before the result is saved.
      for (const image of images) image.dispose();
    }
  },

  removeTemporaryFile: uri => removeIfPresent(toAbsolutePath(uri)),
};
