import * as v from 'valibot';

/** The result of every billing method of the native module. */
export const billingResponseSchema = v.object({
  /**
   * Android: `play:<BillingResponseCode as an integer>`, such as `play:0`.
   * iOS: `storekit:` and one of `success`, `userCancelled`, `pending`, `unverified`,
   * `productNotFound` or `error`.
   */
  code: v.string(),
  products: v.optional(v.array(v.object({ productId: v.string(), displayPrice: v.string() })), []),
  purchases: v.optional(
    v.array(
      v.object({
        productId: v.string(),
        /** Play's purchase token, or StoreKit's transaction id. */
        purchaseToken: v.string(),
        state: v.picklist(['purchased', 'pending', 'revoked', 'unspecified']),
        /** Acknowledged (Play) or finished (StoreKit). */
        isFinished: v.boolean(),
      }),
    ),
    [],
  ),
});

export type BillingResponse = v.InferOutput<typeof billingResponseSchema>;
