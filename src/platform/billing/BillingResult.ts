import * as v from 'valibot';
import { type BillingResponse, billingResponseSchema } from '../BillingResponse';

type BillingOutcome = 'success' | 'cancelled' | 'pending' | 'already_owned' | 'failure';

/** Every other code is a failure. */
const OUTCOMES_BY_CODE: Record<string, BillingOutcome> = {
  'play:0': 'success', // OK
  'play:1': 'cancelled', // USER_CANCELED
  'play:7': 'already_owned', // ITEM_ALREADY_OWNED
  'storekit:success': 'success',
  'storekit:userCancelled': 'cancelled',
  'storekit:pending': 'pending',
};

export interface BillingResult extends BillingResponse {
  outcome: BillingOutcome;
}

export function parseBillingResult(responseJson: string): BillingResult {
  const response = v.parse(billingResponseSchema, JSON.parse(responseJson));
  return { ...response, outcome: OUTCOMES_BY_CODE[response.code] ?? 'failure' };
}

export function assertSuccess(methodName: string, { outcome, code }: BillingResult): void {
  if (outcome !== 'success') throw new Error(`${methodName} failed with code ${code}`);
}
