import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Auth, type AuthContext } from '../auth/auth.decorator.js';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import {
  type PullQuery,
  pullQuerySchema,
  type PullResult,
  pullResultSchema,
  type PushEnvelope,
  pushEnvelopeSchema,
  type PushResult,
  pushResultSchema,
} from './sync.schemas.js';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pullService: PullService,
    private readonly pushService: PushService,
  ) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ description: 'One page of the records changed after `since`.', standardSchema: pullResultSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, '`since` is not a non-negative integer.')
  pullChanges(@Auth() auth: AuthContext, @Query({ schema: pullQuerySchema }) query: PullQuery): Promise<PullResult> {
    return this.pullService.pullChanges(auth.userId, query.since);
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'Every valid record is merged.', standardSchema: pushResultSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'The envelope is malformed or has too many records.')
  pushChanges(
    @Auth() auth: AuthContext,
    @Body({ schema: pushEnvelopeSchema }) body: PushEnvelope,
  ): Promise<PushResult> {
    return this.pushService.pushChanges(auth.userId, body.changes);
  }
}
