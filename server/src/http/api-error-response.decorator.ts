import type { HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    message: z
      .union([z.string(), z.array(z.string())])
      .describe('A validation error has one "field: reason" per issue.'),
    error: z.string().optional(),
  })
  .meta({ id: 'ErrorResponse' });

export const ApiErrorResponse = (status: HttpStatus, description: string): MethodDecorator & ClassDecorator =>
  ApiResponse({ status, description, standardSchema: errorResponseSchema });
