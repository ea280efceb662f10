import type { HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { ACCOUNT_DELETED_CODE } from '../users/account-deleted.exception.js';

const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    message: z
      .union([z.string(), z.array(z.string())])
      .describe('A validation error has one "field: reason" per issue.'),
    error: z.string().optional(),
    errorCode: z.enum([ACCOUNT_DELETED_CODE]).optional().describe("Set on the 401 for a deleted account's token."),
  })
  .meta({ id: 'ErrorResponse' });

export const ApiErrorResponse = (status: HttpStatus, description: string): MethodDecorator & ClassDecorator =>
  ApiResponse({ status, description, standardSchema: errorResponseSchema });
