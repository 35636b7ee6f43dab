import * as v from 'valibot';
import { SnapshotSchema } from './backup';
import { PluginSchema } from './plugin';

export interface MenuItem {
  title: string;
  shortcut?: string;
  children?: MenuItem[];
}

const AppSchema = v.object({ bundleId: v.string(), name: v.string() });

const MenuItemSchema: v.GenericSchema<MenuItem> = v.object({
  title: v.string(),
  shortcut: v.optional(v.string()),
  children: v.optional(v.array(v.lazy(() => MenuItemSchema))),
});

/** The data that answers each kind of query. */
export const QUERY_SCHEMAS = {
  apps: v.array(AppSchema),
  menus: v.object({ app: AppSchema, items: v.array(MenuItemSchema) }),
  scenes: v.array(v.string()),
  audioInputs: v.array(v.object({ input: v.string(), name: v.string() })),
  automations: v.array(v.object({ id: v.string(), name: v.string() })),
  permissions: v.record(v.string(), v.boolean()),
  backups: v.array(SnapshotSchema),
  pluginExamples: v.array(PluginSchema),
  pluginFiles: v.array(v.string()),
};

export type ComputerApp = v.InferOutput<typeof AppSchema>;
export type QueryKind = keyof typeof QUERY_SCHEMAS;
export type QueryData<Kind extends QueryKind> = v.InferOutput<
  (typeof QUERY_SCHEMAS)[Kind]
>;
