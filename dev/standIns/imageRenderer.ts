import { resolveTransform, rotatePoint } from '../../src/shared/imaging/geometry';
import { HEADER_BYTE_COUNT } from '../../src/shared/imaging/imageHeader';
import { JPEG_QUALITY, type ImageRenderer } from '../../src/shared/ports/imageRenderer';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** `createImageBitmap` applies the EXIF orientation. */
async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await fetchBlob(uri));
}

export const canvasImageRenderer: ImageRenderer = {
  async readHeader(uri) {
    return new Uint8Array(await (await fetchBlob(uri)).slice(0, HEADER_BYTE_COUNT).arrayBuffer());
  },

  async render({ uri, transform, format, overlay }) {
    const source = await decodeImage(uri);
    const sourceSize = { width: source.width, height: source.height };
    const { crop, outputSize } = resolveTransform(sourceSize, transform);
    const origin = rotatePoint({ x: 0, y: 0 }, sourceSize, transform.rotation);

    const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.scale(outputSize.width / crop.width, outputSize.height / crop.height);
    context.translate(origin.x - crop.x, origin.y - crop.y);
    context.rotate((transform.rotation * Math.PI) / 180);
    context.drawImage(source, 0, 0);
    source.close();

    if (overlay) {
      const overlayImage = await decodeImage(`data:image/png;base64,${overlay}`);
      context.resetTransform();
      context.drawImage(overlayImage, 0, 0, outputSize.width, outputSize.height);
    }
    const blob = await canvas.convertToBlob({
      type: `image/${format}`,
      quality: JPEG_QUALITY / 100,
    });
    return { uri: URL.createObjectURL(blob), ...outputSize, sourceSize };
  },

  removeTemporaryFile: uri => Promise.resolve(URL.revokeObjectURL(uri)),
};
