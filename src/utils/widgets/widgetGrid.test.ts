import fc from 'fast-check';
import { WIDGET_KINDS, type WidgetKind } from '../../types/widget';
import {
  arrangeWidgets,
  calculateWidgetScale,
  WIDGET_GAP,
  type WidgetGrid,
} from './widgetGrid';

const PHONE = { width: 350, height: 710 };
const PHONE_LANDSCAPE = { width: 734, height: 320 };
const TABLET = { width: 834, height: 525 };

const anyKinds = fc.shuffledSubarray<WidgetKind>([...WIDGET_KINDS], {
  minLength: 1,
});
const anySize = fc.constantFrom(
  PHONE,
  PHONE_LANDSCAPE,
  TABLET,
  { width: 335, height: 510 },
  { width: 570, height: 790 },
);

const listKinds = (grid: WidgetGrid) =>
  grid.map(rows => rows.map(row => row.map(({ kind }) => kind)));
const sumWithGaps = (lengths: number[]) =>
  lengths.reduce((sum, length) => sum + length + WIDGET_GAP, -WIDGET_GAP);

test('an upright phone gives lists a whole row and pairs the other cards', () => {
  expect(listKinds(arrangeWidgets([...WIDGET_KINDS], PHONE))).toEqual([
    [
      ['clock'],
      ['weather', 'prayer'],
      ['events'],
      ['rates', 'stats'],
      ['reminders'],
    ],
  ]);
});

test('a phone on its side puts the clock beside the cards', () => {
  expect(listKinds(arrangeWidgets([...WIDGET_KINDS], PHONE_LANDSCAPE))).toEqual(
    [
      [['clock']],
      [
        ['weather', 'prayer', 'events'],
        ['rates', 'stats', 'reminders'],
      ],
    ],
  );
});

test('a clock that is last in the order is below the cards', () => {
  expect(
    listKinds(arrangeWidgets(['weather', 'stats', 'clock'], TABLET)),
  ).toEqual([[['weather', 'stats'], ['clock']]]);
});

test('no widgets give no cells', () => {
  expect(arrangeWidgets([], PHONE).flat(2)).toEqual([]);
});

test('every selected card appears once and in order', () => {
  const isCard = (kind: WidgetKind) => kind !== 'clock';
  fc.assert(
    fc.property(anyKinds, anySize, (kinds, size) => {
      expect(
        listKinds(arrangeWidgets(kinds, size)).flat(2).filter(isCard),
      ).toEqual(kinds.filter(isCard));
    }),
  );
});

test('any selection fits the screen', () => {
  fc.assert(
    fc.property(anyKinds, anySize, (kinds, size) => {
      const columns = arrangeWidgets(kinds, size);
      const widths = columns.map(rows =>
        Math.max(...rows.map(row => sumWithGaps(row.map(cell => cell.width)))),
      );
      const heights = columns.map(rows =>
        sumWithGaps(rows.map(([cell]) => cell.height)),
      );

      expect(Math.round(sumWithGaps(widths))).toBeLessThanOrEqual(size.width);
      expect(Math.round(Math.max(...heights))).toBeLessThanOrEqual(size.height);
    }),
  );
});

test('no cell is too small to read', () => {
  fc.assert(
    fc.property(anyKinds, anySize, (kinds, size) => {
      const cells = arrangeWidgets(kinds, size).flat(2);

      expect(
        cells.filter(({ width, height }) => width < 160 || height < 95),
      ).toEqual([]);
    }),
  );
});

test.each([
  ['a phone', PHONE, 1],
  ['a small phone on its side', { width: 612, height: 310 }, 0.85],
  ['a tablet', { width: 780, height: 1080 }, 1.5],
])('widgets are scaled to suit %s', (_description, size, expectedScale) => {
  expect(calculateWidgetScale(size)).toBe(expectedScale);
});
