import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Layout } from './layout';
import type { Macro } from './macro';

export type RouteParameters = {
  Pairing: undefined;
  Deck: undefined;
  Screensaver: undefined;
  Library: undefined;
  /** Edits a stored layout, a new one, or one built from the menus of an app. */
  LayoutEditor:
    | { layoutId: string }
    | { draft: Layout }
    | { menusOfBundleId: string };
  Macros: undefined;
  MacroEditor: { macroId: string } | { draft: Macro };
  Themes: undefined;
  /** Edits a custom theme, or starts a new one from any theme. */
  ThemeEditor: { themeId: string } | { baseThemeId: string };
  Backup: undefined;
  VoiceCommands: undefined;
  Widgets: undefined;
  Plugins: undefined;
  PluginDetail: { pluginId: string; permissionKey?: string };
  Account: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
