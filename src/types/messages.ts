import * as v from 'valibot';

export const WelcomeMessageSchema = v.object({
  t: v.literal('welcome'),
  name: v.string(),
  os: v.string(),
  actionKinds: v.array(v.string()),
  permissions: v.nullish(v.record(v.string(), v.boolean()), {}),
});

export const FrontAppMessageSchema = v.object({
  t: v.literal('frontApp'),
  bundleId: v.string(),
  name: v.string(),
});

export const AppIconMessageSchema = v.object({
  t: v.literal('appIcon'),
  bundleId: v.string(),
  png: v.string(),
});

export const SceneMessageSchema = v.object({
  t: v.literal('scene'),
  live: v.nullable(v.string()),
  scenes: v.nullish(v.array(v.string()), []),
});

export const SceneRenamedMessageSchema = v.object({
  t: v.literal('sceneRenamed'),
  from: v.string(),
  to: v.string(),
});

export const StatsMessageSchema = v.object({
  t: v.literal('stats'),
  cpu: v.number(),
  ram: v.number(),
});

export const StateMessageSchema = v.object({
  t: v.literal('state'),
  values: v.record(v.string(), v.union([v.boolean(), v.number(), v.string()])),
});

export type WelcomeMessage = v.InferOutput<typeof WelcomeMessageSchema>;
export type SceneMessage = v.InferOutput<typeof SceneMessageSchema>;
export type AppIconMessage = v.InferOutput<typeof AppIconMessageSchema>;
export type StateValue = boolean | number | string;

export interface Stats {
  cpu: number;
  ram: number;
}
