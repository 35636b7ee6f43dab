import fc from 'fast-check';
import * as v from 'valibot';
import { buildControl, buildLayout } from '../../../test/builders';
import {
  areaArbitrary,
  gridSizeArbitrary,
  layoutArbitrary,
  listCoveredCells,
} from '../../../test/layoutArbitraries';
import { LayoutSchema, type Control, type Layout } from '../../types/layout';
import {
  insertControl,
  moveControl,
  nudgeControl,
  placeControl,
  resizeControl,
  resizeGrid,
} from './layoutEdits';

/** Parses rows such as "aab.", in which a letter is a control's id and a dot is a free cell. */
function parseGrid(...lines: string[]): Layout {
  const text = lines.join('');
  const cols = lines[0].length;
  const controls = [...new Set(text.replaceAll('.', ''))].sort().map(id => {
    const [first, last] = [text.indexOf(id), text.lastIndexOf(id)];
    const [row, col] = [Math.floor(first / cols), first % cols];
    return buildControl({
      id,
      row,
      col,
      w: (last % cols) - col + 1,
      h: Math.floor(last / cols) - row + 1,
    });
  });
  return buildLayout({ rows: lines.length, cols, controls });
}

function listIds(controls: Control[]): string[] {
  return controls.map(({ id }) => id).sort();
}

function expectValidGeometry(layout: Layout): void {
  const cells = listCoveredCells(layout);
  expect(v.is(LayoutSchema, layout)).toBe(true);
  expect(new Set(cells).size).toBe(cells.length);
}

const offsetArbitrary = fc.integer({ min: -3, max: 3 });

describe('placeControl', () => {
  const knob = buildControl({ w: 2, h: 2 });

  test('extends from the tapped cell', () => {
    const actual = placeControl(
      parseGrid('....', '....'),
      knob,
      { row: 0, col: 2 },
      'a',
    );
    expect(actual).toEqual(parseGrid('..aa', '..aa'));
  });

  test('extends backwards at the edge of the grid', () => {
    const actual = placeControl(
      parseGrid('....', '....'),
      knob,
      { row: 1, col: 3 },
      'a',
    );
    expect(actual).toEqual(parseGrid('..aa', '..aa'));
  });

  test('avoids crossing the middle', () => {
    const actual = placeControl(
      parseGrid('....', '....'),
      knob,
      { row: 0, col: 1 },
      'a',
    );
    expect(actual).toEqual(parseGrid('aa..', 'aa..'));
  });

  test('takes a single cell where its span does not fit', () => {
    const actual = placeControl(
      parseGrid('a.', '..'),
      knob,
      { row: 1, col: 1 },
      'b',
    );
    expect(actual).toEqual(parseGrid('a.', '.b'));
  });

  test('refuses an occupied cell', () => {
    expect(
      placeControl(parseGrid('a.'), knob, { row: 0, col: 0 }, 'b'),
    ).toBeNull();
  });

  test('never overlaps a control or leaves the grid', () => {
    fc.assert(fc.property(layoutArbitrary, expectValidGeometry));
  });
});

describe('insertControl', () => {
  test('uses the nearest free area', () => {
    const layout = parseGrid('.ba.');
    expect(insertControl(layout, { ...layout.controls[0], id: 'c' })).toEqual(
      parseGrid('.bac'),
    );
  });

  test('refuses when no area has the full span', () => {
    const layout = parseGrid('aa.');
    expect(
      insertControl(layout, { ...layout.controls[0], id: 'b' }),
    ).toBeNull();
  });
});

describe('moveControl', () => {
  test.each([
    ['moves to a free cell', ['a..'], 0, 2, ['..a']],
    ['swaps controls of one size', ['a.', '.b'], 1, 1, ['b.', '.a']],
    ['swaps a knob with four keys', ['aabc', 'aade'], 0, 2, ['bcaa', 'deaa']],
    [
      'swaps into the strip that a short move vacates',
      ['aab', 'aac'],
      0,
      1,
      ['baa', 'caa'],
    ],
  ])('%s', (_name, lines, row, col, expected) => {
    const layout = parseGrid(...lines);
    expect(moveControl(layout, layout.controls[0], { row, col })).toEqual(
      parseGrid(...expected),
    );
  });

  test.each([
    ['a swap with a control that does not fit the vacated area', ['acbb'], 2],
    ['a position outside the grid', ['aa.'], 2],
  ])('refuses %s', (_name, lines, col) => {
    const layout = parseGrid(...lines);
    expect(moveControl(layout, layout.controls[0], { row: 0, col })).toBeNull();
  });

  test('keeps the geometry valid and every control at its size', () => {
    fc.assert(
      fc.property(
        layoutArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (layout, rowOffset, colOffset) => {
          const [control] = layout.controls;
          const cell = {
            row: control.row + rowOffset,
            col: control.col + colOffset,
          };
          const moved = moveControl(layout, control, cell);
          fc.pre(moved !== null);
          expectValidGeometry(moved);
          expect(moved.controls[0]).toMatchObject(cell);
          expect(moved.controls).toMatchObject(
            layout.controls.map(({ id, w, h }) => ({ id, w, h })),
          );
        },
      ),
    );
  });
});

describe('nudgeControl', () => {
  test('passes a control that it cannot swap with', () => {
    const layout = parseGrid('abb.', 'cbb.');
    expect(
      nudgeControl(layout, layout.controls[0], { row: 0, col: 1 }),
    ).toEqual(parseGrid('.bba', 'cbb.'));
  });

  test('refuses at the edge of the grid', () => {
    const layout = parseGrid('a..');
    expect(
      nudgeControl(layout, layout.controls[0], { row: 0, col: -1 }),
    ).toBeNull();
  });
});

describe('resizeControl', () => {
  test('grows into free cells', () => {
    const layout = parseGrid('a.b');
    expect(
      resizeControl(layout, layout.controls[0], { row: 0, col: 0, w: 2, h: 1 }),
    ).toEqual(parseGrid('aab'));
  });

  test.each([0, 3])('refuses a width of %i', w => {
    const layout = parseGrid('a.b');
    expect(
      resizeControl(layout, layout.controls[0], { row: 0, col: 0, w, h: 1 }),
    ).toBeNull();
  });

  test('keeps the geometry valid and the other controls unchanged', () => {
    fc.assert(
      fc.property(layoutArbitrary, areaArbitrary, (layout, { w, h }) => {
        const [control, ...others] = layout.controls;
        const resized = resizeControl(layout, control, { ...control, w, h });
        fc.pre(resized !== null);
        expectValidGeometry(resized);
        expect(resized.controls).toEqual([{ ...control, w, h }, ...others]);
      }),
    );
  });
});

describe('resizeGrid', () => {
  test.each([
    ['crops a control across the new edge', ['abb'], ['ab']],
    ['moves a control beyond the new edge to a free cell', ['.ab'], ['ba']],
    [
      'reduces a moved control to one cell if necessary',
      ['aac', '.bc'],
      ['aa', 'cb'],
    ],
  ])('%s', (_name, lines, expected) => {
    expect(
      resizeGrid(parseGrid(...lines), { rows: lines.length, cols: 2 }),
    ).toEqual({
      layout: parseGrid(...expected),
      droppedControls: [],
    });
  });

  test('keeps or reports every control', () => {
    fc.assert(
      fc.property(layoutArbitrary, gridSizeArbitrary, (original, size) => {
        const { layout, droppedControls } = resizeGrid(original, size);
        expectValidGeometry(layout);
        expect(listIds([...layout.controls, ...droppedControls])).toEqual(
          listIds(original.controls),
        );
      }),
    );
  });

  test('drops a control only when the grid is full', () => {
    fc.assert(
      fc.property(layoutArbitrary, gridSizeArbitrary, (original, size) => {
        const { layout, droppedControls } = resizeGrid(original, size);
        fc.pre(droppedControls.length > 0);
        expect(listCoveredCells(layout)).toHaveLength(size.rows * size.cols);
      }),
      { numRuns: 25 },
    );
  });
});
