import * as v from 'valibot';
import { IdSchema } from './common';
import { ResultMessageSchema, type Failure } from './result';

const PaneSchema = v.object({
  // The app that the pane last followed.
  app: v.nullable(v.object({ bundleId: v.string(), name: v.string() })),
  // A layout that the user selected. When null, `app` determines the layout.
  layoutId: v.nullable(IdSchema),
  isPinned: v.boolean(),
});

export const DeckStateSchema = v.object({
  panes: v.tuple([PaneSchema, PaneSchema]),
  isSplit: v.boolean(),
  focusedPaneIndex: v.picklist([0, 1]),
  activeToggles: v.array(v.string()),
});

export const ControlErrorMessageSchema = v.object({
  t: v.literal('controlError'),
  controlId: v.string(),
  error: ResultMessageSchema.entries.error,
  detail: ResultMessageSchema.entries.detail,
});

export type DeckState = v.InferOutput<typeof DeckStateSchema>;
export type Pane = v.InferOutput<typeof PaneSchema>;
export type PaneIndex = DeckState['focusedPaneIndex'];
export type KeyPhase = 'down' | 'up';

/** Why a control cannot run. */
export type ControlDefect =
  | 'noAction'
  | 'deletedMacro'
  | 'removedPlugin'
  | 'noScene';

/** A transient message in the deck's header. */
export type DeckMessage =
  | { kind: 'failure'; failure: Failure }
  | { kind: 'defect'; defect: ControlDefect }
  | { kind: 'macroRunning'; macroId: string }
  | { kind: 'holdToConfirm'; label: string };

export interface Point {
  x: number;
  y: number;
}

/** The arrangement around the grid: `row` in portrait, `column` beside a tablet's grid, `narrow` beside a phone's. */
export type ChromeVariant = 'row' | 'column' | 'narrow';
