import { createAction, freeze, type UnknownAction } from '@reduxjs/toolkit';
import type { BuiltIns } from '../../services/builtIns';

const initialState: BuiltIns = { layouts: [], themes: [] };

export const setBuiltIns = createAction<BuiltIns>('builtIns/setBuiltIns');

// A plain reducer, because createSlice would deep-freeze thousands of controls during start-up.
export function builtInsReducer(
  state = initialState,
  action: UnknownAction,
): BuiltIns {
  return setBuiltIns.match(action) ? freeze(action.payload) : state;
}
