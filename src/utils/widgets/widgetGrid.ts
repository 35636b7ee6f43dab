import type { Size } from '../../types/common';
import type { WidgetKind } from '../../types/widget';

export interface WidgetCell extends Size {
  kind: WidgetKind;
}

/** Columns side by side, each a list of rows. There are two only when the clock is beside the cards. */
export type WidgetGrid = WidgetCell[][][];

export const WIDGET_GAP = 10;

const MIN_CARD_HEIGHT = 120;
const MAX_CARD_HEIGHT = 200;
const MAX_CARD_WIDTH = 380;
const MIN_CLOCK_HEIGHT = 115;
const MAX_CLOCK_HEIGHT = 250;
const CLOCK_HEIGHT_SHARE = 0.21;
const SIDE_CLOCK_WIDTH_SHARE = 0.3;
/** Titles need the width of two other cards. */
const PREFERRED_WIDTHS = { list: 350, other: 180 };
/** A row that holds only lists takes this share of another row's height. */
const LIST_ROW_WEIGHT = 0.76;

/** Widgets shrink in an area that is narrower than this. */
const MIN_UNSCALED_WIDTHS = { portrait: 330, landscape: 720 };
/** Widgets grow in an area whose shorter side is longer than this. */
const MAX_UNSCALED_SIDE = 520;

/** Returns the factor between `size` and the size that arrangeWidgets receives. */
export function calculateWidgetScale({ width, height }: Size): number {
  const maxScale =
    width / MIN_UNSCALED_WIDTHS[width > height ? 'landscape' : 'portrait'];
  return Math.min(
    Math.max(Math.min(width, height) / MAX_UNSCALED_SIDE, 1),
    maxScale,
  );
}

function isList(kind: WidgetKind): boolean {
  return kind === 'events' || kind === 'reminders';
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function subtractGaps(length: number, itemCount: number): number {
  return length - (itemCount - 1) * WIDGET_GAP;
}

/** Returns every way to split `kinds`, in order, into rows of at most `maxColumnCount`. */
function listPartitions(
  kinds: WidgetKind[],
  maxColumnCount: number,
): WidgetKind[][][] {
  if (kinds.length === 0) {
    return [[]];
  }
  return kinds
    .slice(0, maxColumnCount)
    .flatMap((_, index) =>
      listPartitions(kinds.slice(index + 1), maxColumnCount).map(rows => [
        kinds.slice(0, index + 1),
        ...rows,
      ]),
    );
}

function calculateWidthCost(rows: WidgetKind[][], width: number): number {
  return sumValues(
    rows.flatMap(row =>
      row.map(
        kind =>
          Math.log(
            width /
              row.length /
              PREFERRED_WIDTHS[isList(kind) ? 'list' : 'other'],
          ) ** 2,
      ),
    ),
  );
}

/** Of the balanced partitions that fit `size`, returns the one closest to the preferred widths. */
function selectRows(
  kinds: WidgetKind[],
  { width, height }: Size,
  maxColumnCount: number,
): WidgetKind[][] {
  const maxRowCount = Math.max(
    Math.ceil(kinds.length / maxColumnCount),
    Math.floor((height + WIDGET_GAP) / (MIN_CARD_HEIGHT + WIDGET_GAP)),
  );
  const isBalanced = (rows: WidgetKind[][]) =>
    rows.every(row => rows.every(other => row.length - other.length <= 1));
  return listPartitions(kinds, maxColumnCount)
    .filter(rows => rows.length <= maxRowCount && isBalanced(rows))
    .sort(
      (first, second) =>
        calculateWidthCost(first, width) - calculateWidthCost(second, width),
    )[0];
}

function arrangeCards(
  kinds: WidgetKind[],
  size: Size,
  maxColumnCount: number,
): WidgetCell[][] {
  const rows = selectRows(kinds, size, maxColumnCount);
  const gridWidth = Math.min(
    size.width,
    MAX_CARD_WIDTH * Math.max(...rows.map(row => row.length)),
  );
  const weights = rows.map(row => (row.every(isList) ? LIST_ROW_WEIGHT : 1));
  const unitHeight = Math.min(
    subtractGaps(size.height, rows.length) / sumValues(weights),
    MAX_CARD_HEIGHT,
  );
  return rows.map((row, rowIndex) =>
    row.map(kind => ({
      kind,
      width: subtractGaps(gridWidth, row.length) / row.length,
      height: Math.floor(unitHeight * weights[rowIndex]),
    })),
  );
}

function arrangeBesideClock(
  cardKinds: WidgetKind[],
  clockIndex: number,
  { width, height }: Size,
): WidgetGrid {
  const cardsWidth = width * (1 - SIDE_CLOCK_WIDTH_SHARE);
  const rows = arrangeCards(cardKinds, { width: cardsWidth, height }, 3);
  const usedWidth = sumValues(rows[0].map(cell => cell.width + WIDGET_GAP));
  const clockColumn: WidgetCell[][] = [
    [{ kind: 'clock', width: width - usedWidth, height }],
  ];
  return clockIndex <= cardKinds.length / 2
    ? [clockColumn, rows]
    : [rows, clockColumn];
}

/** The clock has a row of its own, at the row boundary that is nearest to `clockIndex`. */
function arrangeWithClockRow(
  cardKinds: WidgetKind[],
  clockIndex: number,
  { width, height }: Size,
  maxColumnCount: number,
): WidgetGrid {
  const cardsHeight =
    height -
    WIDGET_GAP -
    Math.max(MIN_CLOCK_HEIGHT, Math.max(width, height) * CLOCK_HEIGHT_SHARE);
  const rows = arrangeCards(
    cardKinds,
    { width, height: cardsHeight },
    maxColumnCount,
  );
  const remainingHeight =
    height - sumValues(rows.map(row => row[0].height + WIDGET_GAP));
  const clock: WidgetCell = {
    kind: 'clock',
    width,
    height: Math.min(remainingHeight, MAX_CLOCK_HEIGHT),
  };
  rows.splice(Math.round((clockIndex / cardKinds.length) * rows.length), 0, [
    clock,
  ]);
  return [rows];
}

/** Arranges any selection of widgets, in order, within `size` and without scrolling. */
export function arrangeWidgets(kinds: WidgetKind[], size: Size): WidgetGrid {
  const cardKinds = kinds.filter(kind => kind !== 'clock');
  const clockIndex = kinds.indexOf('clock');
  const maxColumnCount = size.width > size.height ? 3 : 2;
  if (clockIndex < 0) {
    return [arrangeCards(cardKinds, size, maxColumnCount)];
  }
  if (cardKinds.length === 0) {
    return [[[{ kind: 'clock', ...size }]]];
  }
  const fitsClockRow =
    size.height >= MIN_CLOCK_HEIGHT + 2.5 * (MIN_CARD_HEIGHT + WIDGET_GAP) ||
    size.width < size.height;
  return fitsClockRow
    ? arrangeWithClockRow(cardKinds, clockIndex, size, maxColumnCount)
    : arrangeBesideClock(cardKinds, clockIndex, size);
}
