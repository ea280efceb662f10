import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UserEntity } from '../users/user.entity.js';
import type { Entitlement } from './billing.schemas.js';
import { ReceiptVerifier } from './receipt-verifier.js';

@Injectable()
export class BillingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly receiptVerifier: ReceiptVerifier,
  ) {}

  async getEntitlement(userId: string): Promise<Entitlement> {
    const { premiumUntil, premiumSource } = await this.dataSource.manager.findOneByOrFail(UserEntity, { id: userId });
    return {
      plan: premiumUntil !== null && premiumUntil > new Date() ? 'premium' : 'free',
      premiumUntil: premiumUntil?.toISOString() ?? null,
      source: premiumSource,
    };
  }

  async submitReceipt(userId: string, receipt: string): Promise<Entitlement> {
    const purchase = await this.receiptVerifier.verifyReceipt(receipt);
    if (!purchase) {
      throw new UnprocessableEntityException('receipt could not be verified');
    }
    await this.dataSource.manager.update(
      UserEntity,
      { id: userId },
      { premiumUntil: purchase.expiresAt, premiumSource: purchase.source },
    );
    return this.getEntitlement(userId);
  }
}
