import type { Billing } from '../../services/commerce';
import type { AppThunk } from '../types';
import { recordPendingPurchase, saveReceipt } from './entitlementSlice';
import { selectEntitlement } from './selectors';
import { verifyPro } from './verification';

/** `recorded` means that the entitlement now holds the result. */
type BillingOutcome = 'recorded' | 'cancelled' | 'nothingToRestore';

export class BillingError extends Error {
  constructor(cause: unknown) {
    super(`Billing failed: ${String(cause)}`);
    this.name = 'BillingError';
  }
}

function throwBillingError(cause: unknown): never {
  throw new BillingError(cause);
}

/** Asks the server first, so that nobody pays twice, or pays while Pro cannot be delivered. */
export function buyPro(billing: Billing): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState) => {
    await dispatch(verifyPro());
    const { refusal, unverifiedReceipt } = selectEntitlement(getState());
    if (refusal !== 'noPurchase' || unverifiedReceipt !== null) {
      return 'recorded';
    }

    const purchase = await billing.buyPro().catch(throwBillingError);
    switch (purchase.status) {
      case 'cancelled':
        return 'cancelled';
      case 'pending':
        dispatch(recordPendingPurchase(new Date().toISOString()));
        return 'recorded';
      case 'purchased':
        dispatch(saveReceipt(purchase.receipt));
        await dispatch(verifyPro());
        return 'recorded';
    }
  };
}

/** Looks for Pro both in the store account and in the signed-in account. */
export function restorePro(
  billing: Billing,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState) => {
    const receipt = await billing.restore().catch(throwBillingError);
    if (receipt !== null) {
      dispatch(saveReceipt(receipt));
    }
    await dispatch(verifyPro());
    const { refusal } = selectEntitlement(getState());
    return receipt === null && refusal === 'noPurchase'
      ? 'nothingToRestore'
      : 'recorded';
  };
}

/** Saves the receipt of a pending purchase that the store has since completed. */
export function checkPendingPurchase(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectEntitlement(getState()).purchasePendingSince === null) {
      return;
    }
    const receipt = await services.billing?.restore().catch(() => null);
    if (receipt) {
      dispatch(saveReceipt(receipt));
    }
  };
}
