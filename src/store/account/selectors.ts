import { hasSession } from '../../utils/account/entitlement';
import type { RootState } from '../types';

export const selectEntitlement = (state: RootState) => state.entitlement;
export const selectAdState = (state: RootState) => state.adState;
export const selectHasSession = (state: RootState) =>
  hasSession(state.entitlement);

/** True when the signed-in account has Pro, whether or not this device holds one of its slots. */
export const selectIsProAccount = (state: RootState) => {
  const { pro, refusal } = state.entitlement;
  return refusal === 'deviceLimit' || (pro && refusal === null);
};
