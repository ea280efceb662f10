import { type DynamicModule, Module } from '@nestjs/common';
import { BillingController } from './billing.controller.js';
import { BillingService } from './billing.service.js';
import { ReceiptVerifier } from './receipt-verifier.js';

@Module({ controllers: [BillingController], providers: [BillingService] })
export class BillingModule {
  static register(receiptVerifier: ReceiptVerifier): DynamicModule {
    return { module: BillingModule, providers: [{ provide: ReceiptVerifier, useValue: receiptVerifier }] };
  }
}
