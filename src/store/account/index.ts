import { AdStateSchema, EntitlementSchema } from '../../types/entitlement';
import { persistRecord } from '../persistence/persistedSlice';
import { adStateSlice } from './adStateSlice';
import { entitlementSlice } from './entitlementSlice';
import { verificationOrderSlice } from './verificationOrderSlice';

export const reducers = {
  entitlement: entitlementSlice.reducer,
  adState: adStateSlice.reducer,
  verificationOrder: verificationOrderSlice.reducer,
};
export const persistedSlices = [
  persistRecord('entitlement', EntitlementSchema),
  persistRecord('adState', AdStateSchema),
];
export { startListeners } from './listeners';
