export type VerifiedPurchase = { source: string; expiresAt: Date };

export abstract class ReceiptVerifier {
  /** Returns null unless a store confirms `receipt`. */
  abstract verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
