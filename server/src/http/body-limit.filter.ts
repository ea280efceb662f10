import { type ArgumentsHost, Catch, HttpException, PayloadTooLargeException } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import { z } from 'zod';

const bodyLimitErrorSchema = z.object({ type: z.literal('entity.too.large'), limit: z.number() });

/** Adds the limit to body-parser's 413 message. Every other exception gets Nest's default handling. */
@Catch(HttpException)
export class BodyLimitFilter extends BaseExceptionFilter {
  override catch(exception: HttpException, host: ArgumentsHost): void {
    const { data: limitError } = bodyLimitErrorSchema.safeParse(exception.cause);
    if (limitError) {
      super.catch(new PayloadTooLargeException(`body is too large: the limit is ${limitError.limit} bytes`), host);
    } else {
      super.catch(exception, host);
    }
  }
}
