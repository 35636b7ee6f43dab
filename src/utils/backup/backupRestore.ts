import type { Action } from '../../types/action';
import type { BackupContent } from '../../types/backup';
import type { Layout } from '../../types/layout';
import type { Macro } from '../../types/macro';
import type { VoiceCommand } from '../../types/voiceCommand';
import { formatCanonicalJson } from '../canonicalJson';
import { createId } from '../id';
import { unassignApps } from '../layouts/layoutApps';
import { duplicateLayout } from '../layouts/layoutDrafts';
import { normalizeSearchText } from '../text';

type FormatCopyName = (name: string) => string;
/** The id that each macro of the backup has on the device. */
type MacroIds = Map<string, string>;

interface ItemRules<Item> {
  /** Returns the part of an item that makes it differ from another. */
  getContent(item: Item): unknown;
  createCopy(item: Item, name: string): Item;
}

const MACRO_RULES: ItemRules<Macro> = {
  getContent: ({ steps }) => steps,
  createCopy: (macro, name) => ({ ...macro, id: createId(), name }),
};

const LAYOUT_RULES: ItemRules<Layout> = {
  getContent: ({ rows, cols, controls }) => [
    rows,
    cols,
    controls.map(control => ({ ...control, id: undefined })),
  ],
  createCopy: (layout, name) => ({ ...duplicateLayout(layout, name), name }),
};

/** Returns, for each of `savedItems`, its equal on the device, itself if its id is free, or else a copy. */
function resolveItems<Item extends { id: string; name: string }>(
  savedItems: Item[],
  deviceItems: Item[],
  { getContent, createCopy }: ItemRules<Item>,
  formatCopyName: FormatCopyName,
): Item[] {
  const deviceIds = new Set(deviceItems.map(({ id }) => id));
  return savedItems.map(saved => {
    if (!deviceIds.has(saved.id)) {
      return saved;
    }
    const copyName = formatCopyName(saved.name);
    const savedJson = formatCanonicalJson(getContent(saved));
    const equalItem = deviceItems
      .filter(({ id, name }) => id === saved.id || name === copyName)
      .find(item => formatCanonicalJson(getContent(item)) === savedJson);
    return equalItem ?? createCopy(saved, copyName);
  });
}

function excludeItems<Item>(items: Item[], excludedItems: Item[]): Item[] {
  const excluded = new Set(excludedItems);
  return items.filter(item => !excluded.has(item));
}

function remapAction(action: Action, macroIds: MacroIds): Action {
  if (action.kind !== 'macro') {
    return action;
  }
  const { macroId } = action.payload;
  return { ...action, payload: { macroId: macroIds.get(macroId) ?? macroId } };
}

function remapLayout(layout: Layout, macroIds: MacroIds): Layout {
  const controls = layout.controls.map(control =>
    control.action
      ? { ...control, action: remapAction(control.action, macroIds) }
      : control,
  );
  return { ...layout, controls };
}

/** A phrase can run one action, so the device's command for a phrase has priority. */
function listNewVoiceCommands(
  savedCommands: VoiceCommand[],
  deviceCommands: VoiceCommand[],
  macroIds: MacroIds,
): VoiceCommand[] {
  const devicePhrases = new Set(
    deviceCommands.map(({ phrase }) => normalizeSearchText(phrase)),
  );
  return savedCommands
    .filter(({ phrase }) => !devicePhrases.has(normalizeSearchText(phrase)))
    .map(({ phrase, action }) => ({
      id: createId(),
      phrase,
      action: remapAction(action, macroIds),
    }));
}

/**
 * Returns the items that a restore of `backup` adds to `device`. None replaces an item of the device
 * or takes an app from its layouts, and each runs the same macro steps as it did in the backup.
 */
export function planRestore(
  backup: BackupContent,
  device: BackupContent,
  formatCopyName: FormatCopyName,
): BackupContent {
  const macros = resolveItems(
    backup.macros,
    device.macros,
    MACRO_RULES,
    formatCopyName,
  );
  const macroIds: MacroIds = new Map(
    backup.macros.map(({ id }, index) => [id, macros[index].id]),
  );
  const layouts = resolveItems(
    backup.layouts.map(layout => remapLayout(layout, macroIds)),
    device.layouts,
    LAYOUT_RULES,
    formatCopyName,
  );
  const assignedPatterns = device.layouts.flatMap(
    layout => layout.appBundleIds,
  );
  return {
    layouts: excludeItems(layouts, device.layouts).map(layout =>
      unassignApps(layout, assignedPatterns),
    ),
    macros: excludeItems(macros, device.macros),
    voiceCommands: listNewVoiceCommands(
      backup.voiceCommands,
      device.voiceCommands,
      macroIds,
    ),
  };
}
