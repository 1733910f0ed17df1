import { readCaptureTime } from '../../../shared/imaging/captureTime';
import type { ImageTransform, Size } from '../../../shared/imaging/geometry';
import { detectImageFormat, type ImageFormat } from '../../../shared/imaging/imageHeader';
import { logError, logRejection } from '../../../shared/logging/logError';
import type { LocalFile } from '../../../shared/ports/fileStore';
import type { ImageRenderer, RenderedImage } from '../../../shared/ports/imageRenderer';
import type { PickedFile } from '../../../shared/ports/pickers';
import { DEFAULT_MAX_SIDE, getTransform, type MaxSide, type PhotoEdit } from './photoEdit';
import type { PhotoOriginal, PhotoOriginals } from './photoOriginals';

const PREVIEW_MAX_SIDE = 1600;
const MEASURING_MAX_SIDE = 1;
const IMAGE_EXTENSION = /\.(jpe?g|png|gif|webp|hei[cf])$/i;

export interface PhotoInput {
  original: PhotoOriginal;
  /** Without it, the photo is only made upright and limited to `maxSide`. */
  edit?: PhotoEdit;
  maxSide?: MaxSide;
  /** The markup, as a base64 PNG. */
  overlay?: string;
}

type OutputFile = PickedFile & Partial<Size>;

/** Formats that can be transparent stay lossless. */
function getOutputFormat(format: ImageFormat | undefined) {
  return format === 'png' || format === 'gif' || format === 'webp' ? 'png' : 'jpeg';
}

function createOutputFile(
  name: string,
  format: ImageFormat,
  { uri, width, height }: Pick<RenderedImage, 'uri' | 'width' | 'height'>,
): OutputFile {
  const extension = format === 'jpeg' ? 'jpg' : format;
  const outputName = `${name.replace(IMAGE_EXTENSION, '')}.${extension}`;
  return { uri, width, height, name: outputName, mime: `image/${format}` };
}

/** Turns originals into files in durable storage that are ready to upload. */
export class PhotoWriter {
  constructor(
    private readonly renderer: ImageRenderer,
    private readonly originals: PhotoOriginals,
    /** Omits a file that is over the size limit, and tells the user. */
    private readonly importFiles: (files: PickedFile[]) => Promise<LocalFile[]>,
  ) {}

  /** Renders an upright copy for the screen. The caller removes it. */
  async renderPreview(uri: string, maxSide = PREVIEW_MAX_SIDE): Promise<RenderedImage> {
    const format = getOutputFormat(await this.detectFormat(uri));
    return this.renderer.render({ uri, format, transform: { rotation: 0, maxSide } });
  }

  /** Renders one photo at a time, for memory. If one fails, every original stays where it is. */
  async writePhotos(inputs: PhotoInput[], onRendered?: () => void): Promise<LocalFile[]> {
    const results: { input: PhotoInput; output: OutputFile }[] = [];
    try {
      for (const input of inputs) {
        results.push({ input, output: await this.renderPhoto(input) });
        onRendered?.();
      }
    } catch (error) {
      for (const { input, output } of results)
        if (output.uri !== input.original.uri) await this.renderer.removeTemporaryFile(output.uri);
      throw error;
    }
    const photos: LocalFile[] = [];
    for (const { input, output } of results) photos.push(...(await this.storePhoto(input, output)));
    return photos;
  }

  private async detectFormat(uri: string): Promise<ImageFormat | undefined> {
    return detectImageFormat(await this.renderer.readHeader(uri));
  }

  private async renderPhoto(input: PhotoInput): Promise<OutputFile> {
    const { original, edit, overlay, maxSide = DEFAULT_MAX_SIDE } = input;
    const { uri, name, mime, isReadOnly } = original;
    const transform = edit ? getTransform(edit) : ({ rotation: 0, maxSide } as const);
    // The server decodes more than a phone does, so an unedited photo is uploaded as it is.
    if (!edit && !isReadOnly)
      return this.renderUnedited(original, transform).catch((error: unknown) => {
        logError('photo.render', error);
        return { uri, name, mime };
      });
    const format = getOutputFormat(await this.detectFormat(uri));
    const image = await this.renderer.render({ uri, format, overlay, transform });
    return createOutputFile(name, format, image);
  }

  private async renderUnedited(
    { uri, name }: PhotoOriginal,
    transform: ImageTransform,
  ): Promise<OutputFile> {
    const sourceFormat = await this.detectFormat(uri);
    // Rendering would keep only the first frame of an animation.
    if (sourceFormat === 'gif' || sourceFormat === 'webp') {
      const preview = await this.renderPreview(uri, MEASURING_MAX_SIDE);
      await this.renderer.removeTemporaryFile(preview.uri);
      return createOutputFile(name, sourceFormat, { uri, ...preview.sourceSize });
    }
    const format = getOutputFormat(sourceFormat);
    return createOutputFile(name, format, await this.renderer.render({ uri, format, transform }));
  }

  private async storePhoto({ original, edit }: PhotoInput, output: OutputFile) {
    // Importing moves an original that was not rendered, so it is read first.
    const takenAt =
      original.takenAt ?? (await readCaptureTime(await this.renderer.readHeader(original.uri)));
    const [file] = await this.importFiles([output]);
    if (!file) return [];
    const photo: LocalFile = { ...file, width: output.width, height: output.height, takenAt };
    // Without its original a photo can still be sent and edited, so this failure is not fatal.
    if (output.uri !== original.uri)
      await this.originals
        .retain(photo, original, edit)
        .catch(logRejection('photoOriginals.retain'));
    return [photo];
  }
}
