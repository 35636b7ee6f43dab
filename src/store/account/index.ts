import { AdStateSchema, EntitlementSchema } from '../../types/entitlement';
import { persistRecord } from '../persistence/persistedSlice';
import { adStateSlice } from './adStateSlice';
import { entitlementSlice } from './entitlementSlice';

export const reducers = {
  entitlement: entitlementSlice.reducer,
  adState: adStateSlice.reducer,
};
export const persistedSlices = [
  persistRecord('entitlement', EntitlementSchema),
  persistRecord('adState', AdStateSchema),
];
