import * as v from 'valibot';
import { FiniteNumberSchema, IdSchema } from './common';
import { TINTS } from './layout';

const PluginPermissionSchema = v.object({
  key: v.string(),
  kind: v.picklist(['network', 'shortcut', 'text', 'open', 'automation']),
  // The host of a network permission. Absent while the setting `hostSetting` is empty.
  host: v.optional(v.string()),
  hostSetting: v.optional(v.string()),
  reason: v.string(),
  granted: v.boolean(),
});

const PluginSettingSchema = v.object({
  key: v.string(),
  label: v.string(),
  type: v.picklist(['text', 'url']),
  hint: v.optional(v.string()),
  secret: v.boolean(),
  isSet: v.boolean(),
  // Always empty for a secret.
  value: v.string(),
});

const PluginActionSchema = v.object({
  id: IdSchema,
  name: v.string(),
  icon: v.optional(v.string()),
  // An action with a range takes the value of a knob or slider. Any other takes a press.
  range: v.optional(
    v.object({
      min: FiniteNumberSchema,
      max: FiniteNumberSchema,
      step: FiniteNumberSchema,
    }),
  ),
});

const PluginControlSchema = v.object({
  type: v.picklist(['key', 'knob', 'slider']),
  label: v.string(),
  action: IdSchema,
  tint: v.optional(v.picklist(TINTS)),
});

/** What the computer reports about a plugin. Its steps and secrets stay there. */
export const PluginSchema = v.object({
  id: IdSchema,
  name: v.string(),
  version: v.string(),
  description: v.optional(v.string()),
  icon: v.optional(v.string()),
  permissions: v.array(PluginPermissionSchema),
  settings: v.array(PluginSettingSchema),
  actions: v.array(PluginActionSchema),
  controls: v.array(PluginControlSchema),
});

/** The plugins that the computer `id` last reported. */
export const PluginListSchema = v.object({
  id: IdSchema,
  plugins: v.array(PluginSchema),
});

export const PluginsMessageSchema = v.object({
  t: v.literal('plugins'),
  plugins: v.array(PluginSchema),
});

export const PluginReviewSchema = v.object({
  digest: v.string(),
  plugin: PluginSchema,
  installedVersion: v.optional(v.string()),
});

export type Plugin = v.InferOutput<typeof PluginSchema>;
export type PluginAction = v.InferOutput<typeof PluginActionSchema>;
export type PluginList = v.InferOutput<typeof PluginListSchema>;
export type PluginPermission = v.InferOutput<typeof PluginPermissionSchema>;
export type PluginReview = v.InferOutput<typeof PluginReviewSchema>;
export type PluginSetting = v.InferOutput<typeof PluginSettingSchema>;

export type PluginSource =
  | { example: string }
  | { file: string }
  | { url: string };
