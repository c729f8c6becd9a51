import { z } from 'zod';

/** The result of every billing method of the native module. */
export const billingResponseSchema = z.object({
  /**
   * Android: `play:<BillingResponseCode as an integer>`, such as `play:0`.
   * iOS: `storekit:` and one of `success`, `userCancelled`, `pending`, `unverified`,
   * `productNotFound` or `error`.
   */
  code: z.string(),
  products: z.array(z.object({ productId: z.string(), displayPrice: z.string() })).default([]),
  purchases: z
    .array(
      z.object({
        productId: z.string(),
        /** Play's purchase token, or StoreKit's transaction id. */
        purchaseToken: z.string(),
        state: z.enum(['purchased', 'pending', 'revoked', 'unspecified']),
        /** Acknowledged (Play) or finished (StoreKit). */
        isFinished: z.boolean(),
      }),
    )
    .default([]),
});

export type BillingResponse = z.infer<typeof billingResponseSchema>;
