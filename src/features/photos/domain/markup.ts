import {
  normalizeRotation,
  positionRectangle,
  rotatePoint,
  type Point,
  type Size,
} from '../../../shared/imaging/geometry';
import { getPixelCrop, getRotatedSize, type Mark, type PhotoEdit } from './photoEdit';
import { estimateTextWidth, toTypographicQuotes, wrapText } from './textLayout';

export type MarkupTool = Mark['tool'];

/** These become pixels of the photo, so they do not follow the theme. */
export const MARKUP_COLORS = {
  Red: '#FF3B30',
  Yellow: '#FFD60A',
  Green: '#30D158',
  Blue: '#0A84FF',
  White: '#FFFFFF',
};

export const MARKUP_TEXT_LENGTH = 80;

/** Sizes are fractions of the crop's mean side, so marks look the same at every resolution. */
const STROKE_FRACTION = 0.012;
const FONT_FRACTION = 0.06;
const ARROWHEAD_STROKE_WIDTHS = 5;
const ARROWHEAD_RADIANS = Math.PI / 6;
/** The shorter axis of a circle mark, at least, as a fraction of its longer axis. */
const MIN_ELLIPSE_RATIO = 0.5;
/** Room for the outline on both sides of a line, in ems. */
const TEXT_PADDING = 0.6;
const LINE_HEIGHT = 1.2;

/** Coordinates are in pixels of the cropped image. */
export type Shape =
  | { kind: 'path'; color: string; path: string; strokeWidth: number }
  | { kind: 'text'; color: string; text: string; baseline: Point; fontSize: number };

/** Converts a point of the rotated image to the coordinates of a `Mark`. */
export function toSourcePoint(edit: PhotoEdit, point: Point): Point {
  return rotatePoint(point, getRotatedSize(edit), normalizeRotation(-edit.rotation));
}

export function addMark(edit: PhotoEdit, mark: Mark): PhotoEdit {
  return { ...edit, marks: [...edit.marks, mark] };
}

export function removeLastMark(edit: PhotoEdit): PhotoEdit {
  return { ...edit, marks: edit.marks.slice(0, -1) };
}

export function removeBlankMarks(edit: PhotoEdit): PhotoEdit {
  return { ...edit, marks: edit.marks.filter(mark => mark.tool !== 'text' || mark.text.trim()) };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function traceLine(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

function traceArrow(tail: Point, tip: Point, strokeWidth: number): string {
  const direction = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const arrowLength = Math.hypot(tail.x - tip.x, tail.y - tip.y);
  const headLength = Math.min(strokeWidth * ARROWHEAD_STROKE_WIDTHS, arrowLength / 2);
  const getHeadPoint = (angle: number) => ({
    x: tip.x + headLength * Math.cos(direction + angle),
    y: tip.y + headLength * Math.sin(direction + angle),
  });
  const head = [getHeadPoint(ARROWHEAD_RADIANS), tip, getHeadPoint(-ARROWHEAD_RADIANS)];
  return traceLine([tail, tip]) + traceLine(head);
}

/** The ellipse fills the box between two opposite corners, widened if the box is nearly flat. */
function traceEllipse(start: Point, end: Point): string {
  const [x, y] = [(start.x + end.x) / 2, (start.y + end.y) / 2];
  const [halfWidth, halfHeight] = [Math.abs(end.x - x), Math.abs(end.y - y)];
  const radiusX = Math.max(halfWidth, halfHeight * MIN_ELLIPSE_RATIO);
  const radiusY = Math.max(halfHeight, halfWidth * MIN_ELLIPSE_RATIO);
  const radii = formatPoint({ x: radiusX, y: radiusY });
  const [left, right] = [formatPoint({ x: x - radiusX, y }), formatPoint({ x: x + radiusX, y })];
  return `M${left}A${radii} 0 0 1 ${right}A${radii} 0 0 1 ${left}Z`;
}

function traceStroke(tool: MarkupTool, points: Point[], strokeWidth: number): string {
  const [start, end] = [points[0], points[points.length - 1]];
  if (!start || !end || tool === 'pen') return traceLine(points);
  return tool === 'arrow' ? traceArrow(start, end, strokeWidth) : traceEllipse(start, end);
}

/** Centres the lines on `center`, moved as far as needed to stay inside `bounds`. */
function layOutText(text: string, color: string, center: Point, bounds: Size): Shape[] {
  const fontSize = Math.sqrt(bounds.width * bounds.height) * FONT_FRACTION;
  const lines = wrapText(toTypographicQuotes(text), bounds.width / fontSize - TEXT_PADDING);
  const size = {
    width: (Math.max(0, ...lines.map(estimateTextWidth)) + TEXT_PADDING) * fontSize,
    height: lines.length * fontSize * LINE_HEIGHT,
  };
  const box = positionRectangle(center, size, bounds);
  return lines.map((line, index) => ({
    kind: 'text',
    color,
    text: line,
    fontSize,
    baseline: { x: box.x + box.width / 2, y: box.y + fontSize * (index * LINE_HEIGHT + 0.95) },
  }));
}

/** Returns what to draw over the cropped image. Text stays upright when the picture is rotated. */
export function layOutMarks(edit: PhotoEdit): Shape[] {
  const crop = getPixelCrop(edit);
  const strokeWidth = Math.sqrt(crop.width * crop.height) * STROKE_FRACTION;

  function toCropPoint(sourcePoint: Point): Point {
    const { x, y } = rotatePoint(sourcePoint, edit.sourceSize, edit.rotation);
    return { x: x - crop.x, y: y - crop.y };
  }

  return edit.marks.flatMap((mark): Shape[] => {
    const { color } = mark;
    if (mark.tool !== 'text') {
      const path = traceStroke(mark.tool, mark.points.map(toCropPoint), strokeWidth);
      return [{ kind: 'path', color, path, strokeWidth }];
    }
    const { x, y } = toCropPoint(mark.point);
    const isInsideCrop = x >= 0 && y >= 0 && x <= crop.width && y <= crop.height;
    return isInsideCrop ? layOutText(mark.text, color, { x, y }, crop) : [];
  });
}
