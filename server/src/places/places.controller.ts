import { Controller, Get, HttpStatus, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';
import { type NearbyQuery, nearbyQuerySchema, type Place, placeListSchema } from './places.schemas.js';
import { PlacesService } from './places.service.js';

@Controller('nearby')
export class PlacesController {
  constructor(private readonly placesService: PlacesService) {}

  @Get()
  @ApiOkResponse({ description: 'At most 20 places, nearest first.', standardSchema: placeListSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'A parameter is missing or out of range.')
  findNearbyPlaces(@Query({ schema: nearbyQuerySchema }) query: NearbyQuery): Promise<Place[]> {
    return this.placesService.findNearbyPlaces(query);
  }
}
