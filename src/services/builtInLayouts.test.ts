import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { listCoveredCells } from '../../test/layoutArbitraries';
import { CONTROL_ICONS } from '../constants/controlIcons';
import { LayoutSchema, type Layout } from '../types/layout';
import { getValueRange, isActionSuitable } from '../utils/actions/actionUsage';
import { getActionUsage } from '../utils/layouts/controlEdits';
import { findCompetingLayouts } from '../utils/layouts/layoutApps';
import { parseShortcut } from '../utils/actions/shortcut';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const LAYOUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/layouts');
const FILES = readdirSync(LAYOUT_DIRECTORY).map(
  (fileName): [string, Layout] => [
    fileName,
    JSON.parse(readFileSync(path.join(LAYOUT_DIRECTORY, fileName), 'utf8')),
  ],
);
const LAYOUTS = FILES.map(([, layout]) => layout);
const CONTROLS = LAYOUTS.flatMap(({ controls }) => controls);

test('there are 81 built-in layouts', () => {
  expect(LAYOUTS).toHaveLength(81);
});

describe.each(FILES)('%s', (fileName, layout) => {
  test('matches the schema and has no unknown field', () => {
    expect(v.parse(LayoutSchema, layout)).toEqual({
      ...layout,
      id: path.parse(fileName).name,
      builtIn: true,
      rows: 4,
      cols: 8,
    });
  });

  test('covers each cell once', () => {
    const cells = listCoveredCells(layout);
    expect([cells.length, new Set(cells).size]).toEqual([32, 32]);
  });
});

test('no control crosses the middle', () => {
  expect(CONTROLS.filter(({ col, w }) => col < 4 && col + w > 4)).toEqual([]);
});

test('control ids are unique across all layouts', () => {
  expect(new Set(CONTROLS.map(({ id }) => id)).size).toBe(CONTROLS.length);
});

test('every layout and key has an icon that exists', () => {
  const keys = CONTROLS.filter(
    ({ type }) => type === 'key' || type === 'sceneKey',
  );
  expect(
    [...LAYOUTS, ...keys].filter(({ icon = '' }) => !CONTROL_ICONS[icon]),
  ).toEqual([]);
});

test('every control but a widget has an action that suits it', () => {
  const unsuitable = CONTROLS.filter(control => {
    const usage = getActionUsage(control);
    return (
      usage && !(control.action && isActionSuitable(control.action, usage, []))
    );
  });
  expect(unsuitable).toEqual([]);
});

test('only an action that takes values has a range', () => {
  expect(
    CONTROLS.filter(
      ({ action, max }) =>
        action && max !== undefined && !getValueRange(action, []),
    ),
  ).toEqual([]);
});

test('every shortcut parses', () => {
  const shortcuts = CONTROLS.flatMap(({ action }) =>
    action?.kind === 'shortcut' ? Object.values(action.payload) : [],
  );
  expect(shortcuts.filter(shortcut => !parseShortcut(shortcut))).toEqual([]);
});

test.each([
  [/^(Delete|Trash|Discard|Leave|Junk|End broadcast)/, 'confirm'],
  [/^Push to talk/, 'hold'],
])('every key labelled %s has the behavior %s', (pattern, expected) => {
  const behaviors = CONTROLS.filter(({ label }) => pattern.test(label)).map(
    ({ behavior }) => behavior,
  );
  expect(new Set(behaviors)).toEqual(new Set([expected]));
});

test('no bundle id is claimed twice', () => {
  expect(
    LAYOUTS.flatMap(layout => findCompetingLayouts(layout, LAYOUTS)),
  ).toEqual([]);
});

test('the manual lists every layout', () => {
  const manual = readFileSync(
    path.join(ROOT_DIRECTORY, 'docs/layouts.md'),
    'utf8',
  );
  expect(
    LAYOUTS.map(({ name }) => name).filter(name => !manual.includes(name)),
  ).toEqual([]);
});
