import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConnectionState } from '../../services/link/ConnectionManager';
import type {
  AppIconMessage,
  SceneMessage,
  Stats,
  StateValue,
  WelcomeMessage,
} from '../../types/messages';
import type { ComputerApp } from '../../types/query';

/** What the connected computer has reported. It becomes unknown when the connection ends. */
interface Reports {
  welcome: WelcomeMessage | null;
  liveScene: string | null;
  stats: Stats | null;
  values: Record<string, StateValue | undefined>;
}

interface ConnectionSliceState extends Reports {
  state: ConnectionState;
  isAppInForeground: boolean;
  isOnWifi: boolean;
  // The following outlast a disconnection, so that the disabled deck keeps its layout and labels.
  frontApp: ComputerApp | null;
  scenes: string[];
  /** Data URIs by bundle id. */
  appIcons: Record<string, string | undefined>;
}

const UNKNOWN_REPORTS: Reports = {
  welcome: null,
  liveScene: null,
  stats: null,
  values: {},
};

const initialState: ConnectionSliceState = {
  ...UNKNOWN_REPORTS,
  state: { status: 'idle' },
  isAppInForeground: true,
  isOnWifi: true,
  frontApp: null,
  scenes: [],
  appIcons: {},
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setConnectionState(
      connection,
      { payload }: PayloadAction<ConnectionState>,
    ) {
      connection.state = payload;
      if (payload.status !== 'connected') {
        Object.assign(connection, UNKNOWN_REPORTS);
      }
    },
    setIsAppInForeground(connection, { payload }: PayloadAction<boolean>) {
      connection.isAppInForeground = payload;
    },
    setIsOnWifi(connection, { payload }: PayloadAction<boolean>) {
      connection.isOnWifi = payload;
    },
    setWelcome(connection, { payload }: PayloadAction<WelcomeMessage>) {
      connection.welcome = payload;
    },
    setPermissions(
      connection,
      { payload }: PayloadAction<WelcomeMessage['permissions']>,
    ) {
      if (connection.welcome) {
        Object.assign(connection.welcome.permissions, payload);
      }
    },
    setFrontApp(
      connection,
      { payload: { bundleId, name } }: PayloadAction<ComputerApp>,
    ) {
      connection.frontApp =
        bundleId === '' && name === '' ? null : { bundleId, name };
    },
    setAppIcon(connection, { payload }: PayloadAction<AppIconMessage>) {
      connection.appIcons[
        payload.bundleId
      ] = `data:image/png;base64,${payload.png}`;
    },
    setScenes(connection, { payload }: PayloadAction<SceneMessage>) {
      connection.liveScene = payload.live;
      connection.scenes = payload.scenes;
    },
    setStats(connection, { payload: { cpu, ram } }: PayloadAction<Stats>) {
      connection.stats = { cpu, ram };
    },
    setStateValues(connection, { payload }: PayloadAction<Reports['values']>) {
      connection.values = payload;
    },
  },
});

export const {
  setConnectionState,
  setIsAppInForeground,
  setIsOnWifi,
  setWelcome,
  setPermissions,
  setFrontApp,
  setAppIcon,
  setScenes,
  setStats,
  setStateValues,
} = connectionSlice.actions;
