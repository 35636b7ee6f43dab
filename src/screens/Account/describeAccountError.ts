import type { TFunction } from 'i18next';
import { ApiError } from '../../services/api/ApiError';
import { BillingError } from '../../store/account/purchases';

/** Returns the text for users. A refusal without a translation shows the server's own message. */
export function describeAccountError(t: TFunction, error: unknown): string {
  if (error instanceof BillingError) {
    return t('account.errors.billing');
  }
  if (!(error instanceof ApiError)) {
    return t('account.errors.device');
  }
  switch (error.code) {
    case 'rateLimited':
      return t('account.errors.rateLimited', {
        minutes: Math.ceil((error.details.retryAfterSeconds ?? 1) / 60),
      });
    case 'unreachable':
    case 'internal':
    case 'invalidEmail':
    case 'mailUnavailable':
    case 'wrongCode':
    case 'codeExpired':
      return t(`account.errors.${error.code}`);
    default:
      return error.message;
  }
}
