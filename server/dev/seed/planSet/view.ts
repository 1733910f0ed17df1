export type Point = [x: number, y: number];
export type Rectangle = [x: number, y: number, width: number, height: number];

export const INK = '#111827';
export const HALFTONE = '#9CA3AF';

interface LineStyle {
  weight?: number;
  color?: string;
  fill?: string;
  isDashed?: boolean;
}

interface TextStyle {
  size?: number;
  color?: string;
  isBold?: boolean;
  isVertical?: boolean;
  isLeftAligned?: boolean;
}

function formatLength(feet: number): string {
  const inches = Math.round(Math.abs(feet) * 12);
  return `${Math.floor(inches / 12)}'-${inches % 12}"`;
}

/** Draws on a sheet in its own unit, usually feet. Line weights and font sizes are in points. */
export class View {
  constructor(
    readonly sheet: PDFKit.PDFDocument,
    private readonly origin: Point,
    private readonly pointsPerUnit: number,
  ) {}

  toSheetPoint([x, y]: Point): Point {
    return [this.origin[0] + x * this.pointsPerUnit, this.origin[1] + y * this.pointsPerUnit];
  }

  /** `path` is SVG path data. */
  drawPath(path: string, { weight = 1.4, color = INK, fill, isDashed }: LineStyle = {}): void {
    const { sheet, origin, pointsPerUnit } = this;
    sheet
      .save()
      .translate(...origin)
      .scale(pointsPerUnit);
    sheet.lineWidth(weight / pointsPerUnit);
    if (isDashed) sheet.dash(12 / pointsPerUnit, { space: 8 / pointsPerUnit });
    if (fill) sheet.path(path).fillAndStroke(fill, color);
    else sheet.path(path).stroke(color);
    sheet.restore();
  }

  drawRectangle([x, y, width, height]: Rectangle, style?: LineStyle): void {
    this.drawPath(`M${x} ${y} h${width} v${height} h${-width} Z`, style);
  }

  drawCircle([x, y]: Point, radius: number, style?: LineStyle): void {
    const arc = `a${radius} ${radius} 0 0 1`;
    this.drawPath(`M${x - radius} ${y} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0`, style);
  }

  /** Fills a rectangle with horizontal lines, as for siding or boards. */
  drawHatch([x, y, width, height]: Rectangle, spacing: number, color = HALFTONE): void {
    for (let offset = spacing; offset < height - spacing / 4; offset += spacing) {
      this.drawPath(`M${x} ${y + offset} h${width}`, { weight: 0.7, color });
    }
  }

  /** Centres `text` on `point`, unless the style aligns it left. */
  drawText(text: string, point: Point, style: TextStyle = {}): void {
    const { size = 15, color = INK, isBold, isVertical, isLeftAligned } = style;
    const { sheet } = this;
    sheet.save().translate(...this.toSheetPoint(point));
    if (isVertical) sheet.rotate(-90);
    sheet
      .font(isBold ? 'Helvetica-Bold' : 'Helvetica')
      .fontSize(size)
      .fillColor(color);
    const left = isLeftAligned ? 0 : -sheet.widthOfString(text) / 2;
    sheet.text(text, left, -size * 0.36, { lineBreak: false }).restore();
  }

  /** Draws a chain of dimensions between `stops`, on the line at `position` of the other axis. */
  drawDimensions(axis: 'x' | 'y', position: number, stops: number[]): void {
    const getPoint = (along: number, offsetPoints = 0): Point => {
      const across = position + offsetPoints / this.pointsPerUnit;
      return axis === 'x' ? [along, across] : [across, along];
    };
    const tick = 7 / this.pointsPerUnit;
    this.drawPath(`M${getPoint(stops[0]!).join(' ')} L${getPoint(stops.at(-1)!).join(' ')}`, {
      weight: 0.9,
    });
    stops.forEach((stop, index) => {
      const [x, y] = getPoint(stop);
      this.drawPath(`M${getPoint(stop, -14).join(' ')} L${getPoint(stop, 14).join(' ')}`, {
        weight: 0.9,
      });
      this.drawPath(`M${x - tick} ${y + tick} L${x + tick} ${y - tick}`, { weight: 2.6 });
      const next = stops[index + 1];
      if (next === undefined) return;
      const style = { size: 17, isVertical: axis === 'y' };
      this.drawText(formatLength(next - stop), getPoint((stop + next) / 2, -14), style);
    });
  }

  /** Draws `text` from `start` to the right, with a leader to `target`. */
  drawNote(text: string, start: Point, target: Point): void {
    const gap = 8 / this.pointsPerUnit;
    this.drawPath(`M${start[0] - gap} ${start[1]} h${-2 * gap} L${target.join(' ')}`, {
      weight: 0.9,
    });
    this.drawCircle(target, 3 / this.pointsPerUnit, { fill: INK });
    this.drawText(text, start, { isLeftAligned: true });
  }

  /** Draws the scalloped outline that marks a revision. */
  drawCloud([x, y, width, height]: Rectangle): void {
    const drawSide = (deltaX: number, deltaY: number) => {
      const arcCount = Math.round((Math.hypot(deltaX, deltaY) * this.pointsPerUnit) / 36);
      const radius = 21 / this.pointsPerUnit;
      return ` a${radius} ${radius} 0 0 1 ${deltaX / arcCount} ${deltaY / arcCount}`.repeat(
        arcCount,
      );
    };
    const sides = [
      drawSide(width, 0),
      drawSide(0, height),
      drawSide(-width, 0),
      drawSide(0, -height),
    ];
    this.drawPath(`M${x} ${y}${sides.join('')}`, { color: '#DC2626', weight: 2 });
  }
}
