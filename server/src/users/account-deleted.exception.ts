import { UnauthorizedException } from '@nestjs/common';

export const ACCOUNT_DELETED_CODE = 'accountDeleted';

/** Tells a device to erase its copy of the account, which no other 401 does. */
export class AccountDeletedException extends UnauthorizedException {
  constructor() {
    super('the account of this bearer token is deleted', { errorCode: ACCOUNT_DELETED_CODE });
  }
}
