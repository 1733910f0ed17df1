import { colors, textStyles } from './styles.js';
import type { TextWriter } from './text/textWriter.js';

export const figureSizes = {
  thumbnail: { width: 104, height: 78 },
  /** Two photos and a spot fill the width of a page. */
  photo: { width: 191, height: 143 },
  spot: { width: 117, height: 78 },
};

export const CAPTION_HEIGHT = 14;

export interface Figure {
  size: keyof typeof figureSizes;
  caption?: string;
  /** Resolves with undefined when the image's blob is missing. */
  loadImage(): Promise<Buffer | undefined>;
}

/** Draws an image in its frame, with the caption below. */
export async function drawFigure(
  pdf: PDFKit.PDFDocument,
  writer: TextWriter,
  figure: Figure,
  { left, top }: { left: number; top: number },
): Promise<void> {
  const { width, height } = figureSizes[figure.size];
  const image = await figure.loadImage();
  pdf.roundedRect(left, top, width, height, 4).fill(colors.fill);
  // The whole photo is shown, because its markup can be at any edge.
  if (image)
    pdf.image(image, left, top, { fit: [width, height], align: 'center', valign: 'center' });
  else {
    const box = { left: left + 10, top: top + 8, width: width - 20 };
    writer.drawText('Photo missing from the server', textStyles.detail, box);
  }
  if (figure.size === 'spot')
    pdf.rect(left, top, width, height).lineWidth(0.75).stroke(colors.line);
  if (figure.caption)
    writer.drawText(figure.caption, textStyles.label, { left, top: top + height + 3, width });
}
