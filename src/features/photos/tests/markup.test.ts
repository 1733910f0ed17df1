import { addMark, layOutMarks, removeBlankMarks, toSourcePoint } from '../domain/markup';
import { createEdit, rotateEdit, setCrop } from '../domain/photoEdit';

const blankEdit = createEdit({ width: 1600, height: 1200 });
const points = [
  { x: 400, y: 300 },
  { x: 800, y: 300 },
];

function addText(text, point = { x: 800, y: 600 }) {
  return addMark(blankEdit, { tool: 'text', color: 'red', text, point });
}

test('a stroke is laid out relative to the crop', () => {
  const edit = addMark(blankEdit, { tool: 'pen', color: 'red', points });

  const [{ path }] = layOutMarks(setCrop(edit, { x: 300, y: 100, width: 800, height: 600 }));

  expect(path).toBe('M100.0 200.0L500.0 200.0');
});

test('a stroke that is drawn on a rotated picture appears where it was drawn', () => {
  const edit = rotateEdit(blankEdit);
  const mark = {
    tool: 'pen',
    color: 'red',
    points: points.map(point => toSourcePoint(edit, point)),
  };

  expect(layOutMarks(addMark(edit, mark))[0].path).toBe('M400.0 300.0L800.0 300.0');
});

test("an arrow's head is at the end of the drag", () => {
  const [{ path }] = layOutMarks(addMark(blankEdit, { tool: 'arrow', color: 'red', points }));

  expect(path).toBe('M400.0 300.0L800.0 300.0M728.0 258.4L800.0 300.0L728.0 341.6');
});

test('long text wraps at spaces and loses no word', () => {
  const text = 'Re-caulk the whole joint between the sink and the backsplash';

  const lines = layOutMarks(addText(text)).map(shape => shape.text);

  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(' ')).toBe(text);
});

test('a word that is longer than a line loses no character', () => {
  const text = 'x'.repeat(70);

  expect(
    layOutMarks(addText(text))
      .map(shape => shape.text)
      .join(''),
  ).toBe(text);
});

test('a line of ideographs, which are one em wide, fits in the photo', () => {
  const [{ text, fontSize }] = layOutMarks(addText('重新打胶'.repeat(10)));

  expect(text.length * fontSize).toBeLessThan(1600);
});

test('text in a corner is moved inside the photo', () => {
  const [{ baseline, fontSize }] = layOutMarks(addText('Gap', { x: 0, y: 0 }));

  expect(baseline.x).toBeGreaterThan(fontSize);
  expect(baseline.y).toBeGreaterThan(fontSize * 0.9);
});

test('wide capitals at the edge stay inside the photo', () => {
  const widthOfW = 0.944;

  const [{ baseline, fontSize }] = layOutMarks(addText('WWWWWWWW', { x: 1600, y: 600 }));

  expect(baseline.x + 4 * widthOfW * fontSize).toBeLessThan(1600);
});

test('an inch mark is drawn as a double quote that every rasterizer preserves', () => {
  expect(layOutMarks(addText('3/8" gap'))[0].text).toBe('3/8” gap');
});

test('a level drag with Circle draws an ellipse half as high as it is wide', () => {
  const [{ path }] = layOutMarks(addMark(blankEdit, { tool: 'circle', color: 'red', points }));

  expect(path).toBe('M400.0 300.0A200.0 100.0 0 0 1 800.0 300.0A200.0 100.0 0 0 1 400.0 300.0Z');
});

test('text outside the crop is not drawn', () => {
  const edit = setCrop(addText('Gap'), { x: 0, y: 0, width: 400, height: 300 });

  expect(layOutMarks(edit)).toEqual([]);
});

test('blank text is removed', () => {
  expect(removeBlankMarks(addText('  ')).marks).toEqual([]);
});
