import type { RootState } from '../types';

export const selectEntitlement = (state: RootState) => state.entitlement;
export const selectAdState = (state: RootState) => state.adState;
