import fc from 'fast-check';
import * as v from 'valibot';
import { listCoveredCells } from '../../../test/layoutArbitraries';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import { ICONS_BY_SHORTCUT, ICONS_BY_TITLE } from '../../constants/menuIcons';
import { LayoutSchema } from '../../types/layout';
import type { MenuItem } from '../../types/query';
import { createLayoutFromMenus } from './menuLayout';

const APP = { bundleId: 'com.example.Writer', name: 'Writer' };

function draftControls(...items: MenuItem[]) {
  return createLayoutFromMenus({ app: APP, items }).controls;
}

function draftFileMenu(...children: MenuItem[]) {
  return draftControls({ title: 'File', children });
}

test('the draft is a user layout for the app', () => {
  expect(createLayoutFromMenus({ app: APP, items: [] })).toMatchObject({
    name: 'Writer',
    builtIn: false,
    appBundleIds: [APP.bundleId],
  });
});

test('an item with a shortcut becomes a key that presses it', () => {
  expect(draftFileMenu({ title: 'Print…', shortcut: 'cmd+p' })).toMatchObject([
    {
      label: 'Print',
      icon: 'printer',
      action: { kind: 'shortcut', payload: { keys: 'cmd+p' } },
    },
  ]);
});

test.each([undefined, 'cmd+unknown'])(
  'an item with the shortcut %s becomes a key that chooses it',
  shortcut => {
    expect(
      draftFileMenu({
        title: 'Export',
        children: [{ title: 'PDF…', shortcut }],
      }),
    ).toMatchObject([
      {
        icon: 'share',
        action: { kind: 'menu', payload: { path: ['File', 'Export', 'PDF…'] } },
      },
    ]);
  },
);

test('a standard shortcut gives a translated item its icon', () => {
  expect(draftFileMenu({ title: 'Sichern', shortcut: 'cmd+s' })).toMatchObject([
    { icon: 'save' },
  ]);
});

test.each([
  ['Zoom Out', 'Zoom In', 'Zoom'],
  ['Show Previous Tab', 'Show Next Tab', 'Tab'],
  ['Smaller', 'Bigger', 'File'],
])('%s and %s become one knob', (decreaseTitle, increaseTitle, label) => {
  expect(
    draftFileMenu(
      { title: increaseTitle, shortcut: 'cmd+=' },
      { title: decreaseTitle, shortcut: 'cmd+-' },
    ),
  ).toMatchObject([
    {
      type: 'knob',
      label,
      action: { payload: { decrease: 'cmd+-', increase: 'cmd+=' } },
    },
  ]);
});

test.each([
  { title: 'Delete Note' },
  { title: 'In den Papierkorb', shortcut: 'cmd+backspace' },
])('the destructive item $title needs confirmation', item => {
  expect(draftFileMenu(item)).toMatchObject([{ behavior: 'confirm' }]);
});

test('system menus, recent documents and Quit are left out', () => {
  const children = [{ title: 'Item' }];
  expect(
    draftControls(
      { title: 'Apple', children },
      { title: 'Writer', children },
      {
        title: 'File',
        children: [
          { title: 'Open Recent', children },
          { title: 'Beenden', shortcut: 'cmd+q' },
        ],
      },
      { title: 'Help', children },
    ),
  ).toEqual([]);
});

test('the keys of one menu share a tint that the next menu does not have', () => {
  const children = [{ title: 'First' }, { title: 'Second' }];
  const controls = draftControls(
    { title: 'File', children },
    { title: 'Edit', children },
  );
  expect(controls.map(({ tint }) => tint)).toEqual([
    'blue',
    'blue',
    'orange',
    'orange',
  ]);
});

test('an item with a shortcut is preferred when not all fit', () => {
  const plainItems = Array.from({ length: 50 }, (_, index) => ({
    title: `Item ${index}`,
  }));
  const controls = draftFileMenu(...plainItems, {
    title: 'Save',
    shortcut: 'cmd+s',
  });
  expect(controls.at(-1)).toMatchObject({ label: 'Save', row: 3, col: 7 });
});

test('every suggested icon exists', () => {
  const iconNames = [
    ...ICONS_BY_TITLE.map(([, name]) => name),
    ...Object.values(ICONS_BY_SHORTCUT),
  ];
  expect(Object.keys(CONTROL_ICONS)).toEqual(expect.arrayContaining(iconNames));
});

test('any menu bar gives a valid layout without overlaps', () => {
  const itemArbitrary = fc.record({
    title: fc.oneof(
      fc.string(),
      fc.constantFrom('Zoom In', 'Zoom Out', 'Next', 'Previous', 'constructor'),
    ),
    shortcut: fc.constantFrom(undefined, 'cmd+1', 'shift+cmd+k', 'invalid'),
  });
  const menuArbitrary = fc.record({
    title: fc.string(),
    children: fc.array(itemArbitrary),
  });
  fc.assert(
    fc.property(fc.array(menuArbitrary), items => {
      const layout = createLayoutFromMenus({ app: APP, items });
      const cells = listCoveredCells(layout);
      expect(v.is(LayoutSchema, layout)).toBe(true);
      expect(new Set(cells).size).toBe(cells.length);
    }),
  );
});
