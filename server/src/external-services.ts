import type { ReceiptVerifier } from './billing/receipt-verifier.js';
import { RejectingReceiptVerifier } from './billing/rejecting-receipt-verifier.js';

/** The third-party services that an entry point passes to `createApplication`. */
export type ExternalServices = {
  receiptVerifier: ReceiptVerifier;
};

export const createExternalServices = (): ExternalServices => ({
  receiptVerifier: new RejectingReceiptVerifier(),
});
