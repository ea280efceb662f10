import { Controller, Get, HttpStatus, Param, Query, Res, UseGuards } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import type { Response } from 'express';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';
import { RATE_LIMITS } from '../http/rate-limits.js';
import { MapRateLimitGuard } from './map-rate-limit.guard.js';
import {
  type MapAttribution,
  mapAttributionSchema,
  type TileAddress,
  tileAddressSchema,
  type Viewport,
  viewportSchema,
} from './map.schemas.js';
import { TileSource } from './tile-source.js';

@Controller('map')
@UseGuards(MapRateLimitGuard)
@ApiErrorResponse(HttpStatus.BAD_REQUEST, 'A parameter is missing or out of range.')
@ApiErrorResponse(HttpStatus.TOO_MANY_REQUESTS, 'The user made more than 600 map requests in a minute.')
@ApiErrorResponse(HttpStatus.BAD_GATEWAY, "Google is unreachable, failed or refused the server's key.")
@ApiErrorResponse(HttpStatus.SERVICE_UNAVAILABLE, "The server's Google quota is exhausted.")
export class MapController {
  constructor(private readonly tileSource: TileSource) {}

  @Get('tiles/:colorScheme/:z/:x/:y')
  @Throttle({ default: RATE_LIMITS.image })
  @ApiOkResponse({
    description: 'A 512 px image, for a raster source with a tileSize of 256.',
    content: { 'image/png': { schema: { type: 'string', format: 'binary' } } },
  })
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'The server has no map key, or the provider has no such tile.')
  async getMapTile(
    @Param({ schema: tileAddressSchema }) address: TileAddress,
    @Res() response: Response,
  ): Promise<void> {
    const { bytes, headers } = await this.tileSource.getTile(address);
    response.set(headers).send(bytes);
  }

  @Get('attribution')
  @ApiOkResponse({ description: 'The credit to show on the map.', standardSchema: mapAttributionSchema })
  getMapAttribution(@Query({ schema: viewportSchema }) viewport: Viewport): Promise<MapAttribution> {
    return this.tileSource.getAttribution(viewport);
  }
}
