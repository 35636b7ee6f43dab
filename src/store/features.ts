import { combineReducers } from '@reduxjs/toolkit';
import * as account from './account';
import * as backup from './backup';
import { builtInsReducer } from './builtIns/slice';
import * as computers from './computers';
import * as connection from './connection';
import * as deck from './deck';
import * as layouts from './layouts';
import * as macros from './macros';
import { storageSlice } from './persistence/slice';
import * as plugins from './plugins';
import * as settings from './settings';
import * as themes from './themes';
import type { StoreFeature } from './types';
import * as voice from './voice';
import * as widgets from './widgets';

export const FEATURES: StoreFeature[] = [
  settings,
  computers,
  connection,
  // Records are written in this order, and a pending backup must be marked before its data changes.
  backup,
  layouts,
  macros,
  themes,
  deck,
  voice,
  widgets,
  plugins,
  account,
];

export const rootReducer = combineReducers({
  builtIns: builtInsReducer,
  storage: storageSlice.reducer,
  ...settings.reducers,
  ...computers.reducers,
  ...connection.reducers,
  ...backup.reducers,
  ...layouts.reducers,
  ...macros.reducers,
  ...themes.reducers,
  ...deck.reducers,
  ...voice.reducers,
  ...widgets.reducers,
  ...plugins.reducers,
  ...account.reducers,
});
