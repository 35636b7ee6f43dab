import { listLeafEntries, listMenuEntries, parseMenuPath } from './menuPath';

const MENU_BAR = [
  {
    title: 'File',
    children: [
      { title: 'Save' },
      { title: 'Export', children: [{ title: 'PDF…' }] },
    ],
  },
];

describe('parseMenuPath', () => {
  test.each([
    'File > Export...',
    ' File>Export... ',
    'File -> Export...',
    'File › Export...',
  ])('parses %j', typed => {
    expect(parseMenuPath(typed)).toEqual(['File', 'Export...']);
  });

  test.each(['', 'File', 'File >', 'File > > Export'])('refuses %j', typed => {
    expect(parseMenuPath(typed)).toBeNull();
  });
});

describe('menu tree', () => {
  test('lists the entries of one submenu with their paths', () => {
    expect(listMenuEntries(MENU_BAR, ['File']).map(({ path }) => path)).toEqual(
      [
        ['File', 'Save'],
        ['File', 'Export'],
      ],
    );
  });

  test('lists commands at every depth, without submenus', () => {
    expect(listLeafEntries(MENU_BAR).map(({ path }) => path)).toEqual([
      ['File', 'Save'],
      ['File', 'Export', 'PDF…'],
    ]);
  });
});
