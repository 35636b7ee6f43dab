import { CONTROL_ICONS } from '../../constants/controlIcons';
import { ICONS_BY_SHORTCUT, ICONS_BY_TITLE } from '../../constants/menuIcons';
import type { MenuItem, QueryData } from '../../types/query';
import { parseShortcut } from '../actions/shortcut';
import { collapseWhiteSpace } from '../text';

/** A menu item that has no submenu. */
export interface MenuCommand {
  /** The titles from the menu bar down to the item. */
  path: string[];
  /** The item's title without its ellipsis. */
  title: string;
  shortcut?: string;
}

/** Two opposite commands, which suit a knob. */
export interface CommandPair {
  label: string;
  decrease: string;
  increase: string;
}

/** These menus list documents, windows or system services instead of the app's commands. */
const SKIPPED_MENU = /^(apple|help|services|speech|move & resize)$|\brecent/i;
/** Quit, Log Out, Hide and Minimize, in any language. */
const SKIPPED_SHORTCUT = /cmd\+q$|^(alt\+)?cmd\+[hm]$/;
const DESTRUCTIVE_TITLE =
  /\b(delete|remove|trash|erase|clear|close|revert|discard|reset|empty|send|leave|end)\b/i;
const DESTRUCTIVE_SHORTCUT = /(backspace|delete|cmd\+w)$/;

/** Words that increase, each with its opposite. */
const OPPOSITE_WORDS = [
  [/\bin$/i, 'out'],
  [/\bnext\b/i, 'previous'],
  [/\bincrease\b/i, 'decrease'],
  [/\b(bigger|larger)\b/i, 'smaller'],
  [/\bup$/i, 'down'],
] as const;

function flattenItems(
  items: readonly MenuItem[],
  parentPath: readonly string[],
): MenuCommand[] {
  return items
    .filter(({ title }) => title.trim() !== '')
    .flatMap(({ title, shortcut, children }): MenuCommand[] => {
      const path = [...parentPath, title];
      if (children) {
        return SKIPPED_MENU.test(title) ? [] : flattenItems(children, path);
      }
      return [
        {
          path,
          title: title.replace(/(…|\.\.\.)$/, '').trim(),
          shortcut: shortcut && parseShortcut(shortcut) ? shortcut : undefined,
        },
      ];
    });
}

/** Returns the commands that suit a deck, in menu order. The app's own menu is left out. */
export function listMenuCommands({
  app,
  items,
}: QueryData<'menus'>): MenuCommand[] {
  const isAppMenu = ({ title, children }: MenuItem) =>
    title === app.name ||
    children?.some(({ shortcut }) => shortcut === 'alt+cmd+h');
  return flattenItems(
    items.filter(item => !isAppMenu(item)),
    [],
  ).filter(
    ({ path, shortcut = '' }) =>
      path.length > 1 && !SKIPPED_SHORTCUT.test(shortcut),
  );
}

/** Finds commands such as Zoom In and Zoom Out. Both must have a shortcut, because a knob repeats them. */
export function findCommandPairs(
  commands: readonly MenuCommand[],
): CommandPair[] {
  const shortcutsByTitle = new Map(
    commands.map(({ title, shortcut }) => [title.toLowerCase(), shortcut]),
  );
  return OPPOSITE_WORDS.flatMap(([pattern, opposite]) =>
    commands.flatMap(({ path, title, shortcut: increase }) => {
      const decrease = shortcutsByTitle.get(
        title.replace(pattern, opposite).toLowerCase(),
      );
      const subject = title
        .replace(pattern, '')
        .replace(/^(show|select|go to|make)\b/i, '');
      const label = collapseWhiteSpace(subject) || path[path.length - 2];
      return pattern.test(title) && increase && decrease
        ? [{ label, decrease, increase }]
        : [];
    }),
  );
}

export function findIconForTitle(title: string): string | undefined {
  const text = title.toLowerCase();
  return (
    ICONS_BY_TITLE.find(([pattern]) => pattern.test(text))?.[1] ??
    text.split(/\W+/).find(word => word in CONTROL_ICONS)
  );
}

/** Returns an icon for the command's title, else its shortcut, else its submenu. */
export function suggestIcon({
  path,
  title,
  shortcut = '',
}: MenuCommand): string | undefined {
  return (
    findIconForTitle(title) ??
    ICONS_BY_SHORTCUT[shortcut] ??
    findIconForTitle(path[path.length - 2])
  );
}

export function isDestructiveCommand({
  title,
  shortcut = '',
}: MenuCommand): boolean {
  return DESTRUCTIVE_TITLE.test(title) || DESTRUCTIVE_SHORTCUT.test(shortcut);
}
