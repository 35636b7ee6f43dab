import * as v from 'valibot';
import { createIntegerSchema, IdSchema } from './common';

export const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;

export const OBS_COMMANDS = [
  'startStream',
  'stopStream',
  'toggleStream',
  'startRecord',
  'stopRecord',
  'toggleRecord',
  'toggleVirtualCamera',
  'toggleReplayBuffer',
  'saveReplay',
  'toggleStudioMode',
  'transition',
  'previousScene',
  'nextScene',
] as const;

export const PHOTOSHOP_COMMANDS = [
  'brushSize',
  'brushHardness',
  'brushOpacity',
  'brushFlow',
  'layerOpacity',
  'newLayer',
  'duplicateLayer',
  'selectLayer',
  'selectLayerAbove',
  'selectLayerBelow',
  'zoom',
  'zoomToFit',
] as const;

export const ZOOM_COMMANDS = [
  'toggleMute',
  'toggleVideo',
  'toggleShare',
  'leave',
] as const;

const TextSchema = v.pipe(v.string(), v.nonEmpty());

const ShortcutPayloadSchema = v.union([
  v.object({ keys: TextSchema }),
  v.object({ decrease: TextSchema, increase: TextSchema }),
  v.object({
    left: TextSchema,
    right: TextSchema,
    up: TextSchema,
    down: TextSchema,
  }),
]);

const ScrollPayloadSchema = v.union([
  v.object({
    direction: v.picklist(DIRECTIONS),
    amount: v.optional(createIntegerSchema(1, 100)),
  }),
  v.object({ axis: v.picklist(['vertical', 'horizontal', 'both']) }),
]);

const LaunchPayloadSchema = v.union([
  v.object({ bundleId: TextSchema, name: v.optional(v.string()) }),
  v.object({ name: TextSchema }),
  v.object({ url: TextSchema }),
]);

const ScenePayloadSchema = v.union([
  v.object({ scene: TextSchema }),
  // The deck replaces the index with the name of the user's scene at that index.
  v.object({ sceneIndex: createIntegerSchema(0, 99) }),
  // input is "mic", "desktop" or "input:<name>".
  v.object({
    command: v.picklist(['toggleMute', 'volume']),
    input: TextSchema,
  }),
  v.object({ command: v.picklist(OBS_COMMANDS) }),
]);

const AppCommandPayloadSchema = v.variant('app', [
  v.object({
    app: v.literal('photoshop'),
    command: v.picklist(PHOTOSHOP_COMMANDS),
  }),
  v.object({ app: v.literal('zoom'), command: v.picklist(ZOOM_COMMANDS) }),
]);

const PointerPayloadSchema = v.variant('command', [
  v.object({ command: v.literal('move') }),
  v.object({
    command: v.literal('click'),
    button: v.picklist(['left', 'right']),
  }),
]);

function createActionSchema<
  Kind extends string,
  Payload extends v.GenericSchema,
>(kind: Kind, payload: Payload) {
  return v.object({ kind: v.literal(kind), payload });
}

export const ActionSchema = v.variant('kind', [
  createActionSchema('shortcut', ShortcutPayloadSchema),
  createActionSchema(
    'menu',
    v.object({ path: v.pipe(v.array(TextSchema), v.nonEmpty()) }),
  ),
  createActionSchema('scroll', ScrollPayloadSchema),
  createActionSchema(
    'volume',
    v.object({ command: v.picklist(['up', 'down', 'mute', 'level']) }),
  ),
  createActionSchema('launch', LaunchPayloadSchema),
  createActionSchema('scene', ScenePayloadSchema),
  createActionSchema('appCommand', AppCommandPayloadSchema),
  createActionSchema('clickText', v.object({ text: TextSchema })),
  createActionSchema(
    'automation',
    v.object({ name: TextSchema, id: v.optional(TextSchema) }),
  ),
  createActionSchema('macro', v.object({ macroId: IdSchema })),
  createActionSchema(
    'plugin',
    v.object({ pluginId: IdSchema, actionId: IdSchema }),
  ),
  createActionSchema('pointer', PointerPayloadSchema),
]);

export type Action = v.InferOutput<typeof ActionSchema>;
export type ActionKind = Action['kind'];
export type ActionOfKind<Kind extends ActionKind> = Extract<
  Action,
  { kind: Kind }
>;

/** The app that must be in front when an action runs. */
export interface ActionTarget {
  bundleIds: string[];
  /** Brings the app forward instead of failing with wrongApp. */
  activate: boolean;
}

export interface ValueRange {
  min: number;
  max: number;
  step: number;
}

/** Defaults for a control that is given the action. `icon` is a key of CONTROL_ICONS. */
export interface ActionSuggestion {
  label: string;
  icon?: string;
  range?: ValueRange;
}
