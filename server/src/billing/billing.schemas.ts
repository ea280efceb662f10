import { z } from 'zod';

const MAX_RECEIPT_LENGTH = 65_536;

export const receiptRequestSchema = z
  .object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) })
  .meta({ id: 'ReceiptRequest' });

export const entitlementSchema = z
  .object({
    plan: z.enum(['free', 'premium']),
    premiumUntil: z.iso.datetime().nullable().describe('In the past after a subscription has expired.'),
    source: z.string().nullable(),
  })
  .meta({ id: 'Entitlement' });

export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
