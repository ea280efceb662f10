import type { ReceiptVerifier } from './receipt-verifier.js';

/** The production verifier. No store sells a Pochade subscription, so no receipt is genuine. */
export class RejectingReceiptVerifier implements ReceiptVerifier {
  verifyReceipt(): Promise<null> {
    return Promise.resolve(null);
  }
}
