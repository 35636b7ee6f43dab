import type { RootState } from '../types';

export const selectConnectionState = (state: RootState) =>
  state.connection.state;
export const selectIsConnected = (state: RootState) =>
  state.connection.state.status === 'connected';
export const selectIsAppInForeground = (state: RootState) =>
  state.connection.isAppInForeground;
export const selectIsOnWifi = (state: RootState) => state.connection.isOnWifi;
export const selectWelcome = (state: RootState) => state.connection.welcome;
export const selectIsAccessibilityDenied = (state: RootState) =>
  state.connection.welcome?.permissions.accessibility === false;
export const selectFrontApp = (state: RootState) => state.connection.frontApp;
export const selectLiveScene = (state: RootState) => state.connection.liveScene;
export const selectScenes = (state: RootState) => state.connection.scenes;
export const selectStats = (state: RootState) => state.connection.stats;
export const selectAppIcon = (state: RootState, bundleId: string) =>
  state.connection.appIcons[bundleId];

/** Returns undefined while the value is unknown. docs/protocol.md lists the keys. */
export const selectStateValue = (state: RootState, stateKey: string) =>
  state.connection.values[stateKey];

/** The screensaver and full-screen ads wait while this is true. */
export const selectIsStreamOrCallActive = (state: RootState) =>
  ['obs.streaming', 'obs.recording', 'zoom.inMeeting'].some(
    stateKey => selectStateValue(state, stateKey) === true,
  );
