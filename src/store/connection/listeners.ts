import { AppState } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import type { Unsubscribe } from '../../types/common';
import {
  AppIconMessageSchema,
  FrontAppMessageSchema,
  SceneMessageSchema,
  StateMessageSchema,
  StatsMessageSchema,
  WelcomeMessageSchema,
} from '../../types/messages';
import { updateActiveComputer } from '../computers/thunks';
import { observeState } from '../observeState';
import type { ListenerContext } from '../types';
import { pollPermissions } from './pollPermissions';
import { selectIsConnected } from './selectors';
import {
  setAppIcon,
  setConnectionState,
  setFrontApp,
  setIsAppInForeground,
  setIsOnWifi,
  setScenes,
  setStateValues,
  setStats,
  setWelcome,
} from './slice';
import { connectToActiveComputer, selectTargetPairingId } from './thunks';

function listenToComputer({
  store: { dispatch },
  link,
}: ListenerContext): Unsubscribe[] {
  return [
    link.subscribe(WelcomeMessageSchema, welcome => {
      dispatch(setWelcome(welcome));
      dispatch(updateActiveComputer({ name: welcome.name }));
    }),
    link.subscribe(FrontAppMessageSchema, message =>
      dispatch(setFrontApp(message)),
    ),
    link.subscribe(AppIconMessageSchema, message =>
      dispatch(setAppIcon(message)),
    ),
    link.subscribe(SceneMessageSchema, message => dispatch(setScenes(message))),
    link.subscribe(StatsMessageSchema, message => dispatch(setStats(message))),
    link.subscribe(StateMessageSchema, message =>
      dispatch(setStateValues(message.values)),
    ),
  ];
}

function listenToDevice({
  store: { dispatch },
  services,
  connection,
}: ListenerContext): Unsubscribe[] {
  const appStateSubscription = AppState.addEventListener('change', appState =>
    dispatch(setIsAppInForeground(appState !== 'background')),
  );
  return [
    () => appStateSubscription.remove(),
    services.network.subscribe(isOnWifi => {
      dispatch(setIsOnWifi(isOnWifi));
      if (isOnWifi) {
        connection.retryNow();
      }
    }),
  ];
}

function maintainConnection({
  store,
  services,
  connection,
}: ListenerContext): Unsubscribe[] {
  const lastSeenTimer = setInterval(() => {
    if (selectIsConnected(store.getState())) {
      store.dispatch(updateActiveComputer({}));
    }
  }, MINUTE_MS);
  return [
    connection.subscribe(state => {
      store.dispatch(setConnectionState(state));
      if (state.status === 'connected') {
        store.dispatch(updateActiveComputer(state.address));
      }
    }),
    observeState(store, selectTargetPairingId, () =>
      store.dispatch(connectToActiveComputer()),
    ),
    observeState(store, selectIsConnected, isConnected =>
      services.device.setKeepAwake(isConnected),
    ),
    () => clearInterval(lastSeenTimer),
    () => connection.setTarget(null),
  ];
}

export function startListeners(context: ListenerContext): Unsubscribe[] {
  return [
    ...listenToComputer(context),
    ...listenToDevice(context),
    ...maintainConnection(context),
    ...pollPermissions(context),
  ];
}
