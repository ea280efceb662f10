import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Auth, type AuthContext } from '../auth/auth.decorator.js';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';
import { type Entitlement, entitlementSchema, type ReceiptRequest, receiptRequestSchema } from './billing.schemas.js';
import { BillingService } from './billing.service.js';

@Controller('billing')
export class BillingController {
  constructor(private readonly billingService: BillingService) {}

  @Get('entitlement')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ description: 'The current entitlement.', standardSchema: entitlementSchema })
  getEntitlement(@Auth() auth: AuthContext): Promise<Entitlement> {
    return this.billingService.getEntitlement(auth.userId);
  }

  @Post('receipts')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'The entitlement that the receipt grants.', standardSchema: entitlementSchema })
  @ApiErrorResponse(HttpStatus.UNPROCESSABLE_ENTITY, 'The receipt could not be verified; nothing changed.')
  submitReceipt(
    @Auth() auth: AuthContext,
    @Body({ schema: receiptRequestSchema }) body: ReceiptRequest,
  ): Promise<Entitlement> {
    return this.billingService.submitReceipt(auth.userId, body.receipt);
  }
}
