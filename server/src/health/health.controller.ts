import { Controller, Get, HttpStatus, ServiceUnavailableException } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: healthSchema })
  @ApiErrorResponse(HttpStatus.SERVICE_UNAVAILABLE, 'PostgreSQL is unreachable.')
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.dataSource.query('SELECT 1');
    } catch (error) {
      throw new ServiceUnavailableException('PostgreSQL is unreachable', { cause: error });
    }
    return { status: 'ok' };
  }
}
