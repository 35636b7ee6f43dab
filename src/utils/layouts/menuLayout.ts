import { MAX_LABEL_LENGTH } from '../../constants/limits';
import {
  TINTS,
  type Cell,
  type Control,
  type Layout,
} from '../../types/layout';
import type { QueryData } from '../../types/query';
import { listFreeAreas, SINGLE_CELL } from './cellAreas';
import { createId } from '../id';
import { assignApp } from './layoutApps';
import { createEmptyLayout } from './layoutDrafts';
import {
  findCommandPairs,
  findIconForTitle,
  isDestructiveCommand,
  listMenuCommands,
  suggestIcon,
  type CommandPair,
  type MenuCommand,
} from './menuCommands';
import { truncateText } from '../text';

/** Knobs fill the right half from its bottom edge, which is nearest to the thumb. */
const KNOB_CELLS: Cell[] = [
  { row: 2, col: 6 },
  { row: 2, col: 4 },
  { row: 0, col: 6 },
];

/** Red is reserved for destructive commands. */
const MENU_TINTS = TINTS.filter(tint => tint !== 'red');

/** Ranks a command without a shortcut after every command that has one. */
const NO_SHORTCUT_RANK = 10;

function createKnob(
  { label, decrease, increase }: CommandPair,
  cell: Cell,
): Control {
  return {
    id: createId(),
    type: 'knob',
    ...cell,
    w: 2,
    h: 2,
    label: truncateText(label, MAX_LABEL_LENGTH),
    icon: findIconForTitle(label),
    action: { kind: 'shortcut', payload: { decrease, increase } },
  };
}

function createKey(
  command: MenuCommand,
  cell: Cell,
  menuIndex: number,
): Control {
  const { path, title, shortcut } = command;
  const isDestructive = isDestructiveCommand(command);
  // A shortcut works in both states of a "Show …" and "Hide …" item, and a menu path does not.
  const label = shortcut
    ? title.replace(/^(show|hide|toggle|enter) /i, '')
    : title;
  return {
    id: createId(),
    type: 'key',
    ...cell,
    ...SINGLE_CELL,
    label: truncateText(label, MAX_LABEL_LENGTH),
    icon: suggestIcon(command) ?? (shortcut ? 'command' : 'menu'),
    tint: isDestructive ? 'red' : MENU_TINTS[menuIndex % MENU_TINTS.length],
    behavior: isDestructive ? 'confirm' : undefined,
    action: shortcut
      ? { kind: 'shortcut', payload: { keys: shortcut } }
      : { kind: 'menu', payload: { path } },
  };
}

/** Lower is better: apps give their most used commands a short shortcut and a shallow position. */
function calculateRank({ path, shortcut }: MenuCommand): number {
  return (shortcut?.split('+').length ?? NO_SHORTCUT_RANK) + path.length / 2;
}

/** Returns the `count` best commands, in menu order. */
function selectCommands(
  commands: readonly MenuCommand[],
  count: number,
): MenuCommand[] {
  const ranked = [...commands].sort(
    (first, second) => calculateRank(first) - calculateRank(second),
  );
  const selected = new Set(ranked.slice(0, count));
  return commands.filter(command => selected.has(command));
}

/** Returns the free cells of the left half, then of the right half, which is the wrapped reading order. */
function listKeyCells(layout: Layout): Cell[] {
  const getHalfIndex = ({ col }: Cell) => Math.floor((2 * col) / layout.cols);
  return listFreeAreas(layout, SINGLE_CELL).sort(
    (first, second) => getHalfIndex(first) - getHalfIndex(second),
  );
}

/** Drafts a layout for an app: opposite commands become knobs, and the keys of one menu share a tint. */
export function createLayoutFromMenus(menus: QueryData<'menus'>): Layout {
  const commands = listMenuCommands(menus);
  const pairs = findCommandPairs(commands).slice(0, KNOB_CELLS.length);
  const knobs = pairs.map((pair, index) => createKnob(pair, KNOB_CELLS[index]));
  const layout = {
    ...assignApp(createEmptyLayout(menus.app.name), menus.app),
    icon: 'app-window',
    controls: knobs,
  };

  const cells = listKeyCells(layout);
  const knobShortcuts = pairs.flatMap(({ decrease, increase }) => [
    decrease,
    increase,
  ]);
  const keyCommands = selectCommands(
    commands.filter(({ shortcut = '' }) => !knobShortcuts.includes(shortcut)),
    cells.length,
  );
  const menuTitles = [...new Set(keyCommands.map(({ path }) => path[0]))];
  const keys = keyCommands.map((command, index) =>
    createKey(command, cells[index], menuTitles.indexOf(command.path[0])),
  );
  return { ...layout, controls: [...keys, ...knobs] };
}
