import { z } from 'zod';
import type { ReceiptVerifier, VerifiedPurchase } from '../src/billing/receipt-verifier.js';

const expirySchema = z.iso.datetime({ offset: true });

/** Accepts the receipts of the app's FakeBilling: `fake:<planId>:<ISO expiry>`. A past expiry ends premium. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const { data: expiry } = expirySchema.safeParse(receipt.match(/^fake:[^:]+:(.+)$/)?.[1]);
    return Promise.resolve(expiry ? { source: 'fake', expiresAt: new Date(expiry) } : null);
  }
}
