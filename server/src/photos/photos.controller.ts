import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post, Query, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import type { Response } from 'express';
import { Auth, type AuthContext } from '../auth/auth.decorator.js';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';
import { RATE_LIMITS } from '../http/rate-limits.js';
import { JpegBodyPipe } from './jpeg-body.pipe.js';
import { JPEG_MEDIA_TYPE } from './photo-format.js';
import {
  type DownloadQuery,
  downloadQuerySchema,
  type PhotoReference,
  photoReferenceSchema,
  type UploadResult,
  uploadResultSchema,
} from './photos.schemas.js';
import { PhotosService } from './photos.service.js';

const PHOTO_CACHE_CONTROL = 'private, max-age=31536000, immutable';

@Controller('photos')
export class PhotosController {
  constructor(private readonly photosService: PhotosService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiConsumes(JPEG_MEDIA_TYPE)
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  @ApiOkResponse({ description: 'Stored. A repeated upload returns the same key.', standardSchema: uploadResultSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'The JPEG is truncated, or its long edge exceeds 2048 px.')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, "The photo's record has not been pushed.")
  @ApiErrorResponse(HttpStatus.PAYLOAD_TOO_LARGE, 'The body exceeds 10 MB.')
  @ApiErrorResponse(HttpStatus.UNSUPPORTED_MEDIA_TYPE, 'The body is not a JPEG.')
  uploadPhoto(
    @Auth() auth: AuthContext,
    @Query({ schema: photoReferenceSchema }) query: PhotoReference,
    @Body(JpegBodyPipe) bytes: Buffer,
  ): Promise<UploadResult> {
    return this.photosService.uploadPhoto(auth.userId, query.photoId, bytes);
  }

  @Get(':photoId')
  @Throttle({ default: RATE_LIMITS.image })
  @ApiOkResponse({
    description: 'The image.',
    content: { [JPEG_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  })
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'The user has no stored photo with this id.')
  async downloadPhoto(
    @Auth() auth: AuthContext,
    @Param({ schema: photoReferenceSchema }) params: PhotoReference,
    @Query({ schema: downloadQuerySchema }) query: DownloadQuery,
    @Res() response: Response,
  ): Promise<void> {
    const bytes = await this.photosService.downloadPhoto(auth.userId, params.photoId, query.size);
    // @Header() would also mark an error response as immutable.
    response.type(JPEG_MEDIA_TYPE).set('Cache-Control', PHOTO_CACHE_CONTROL).vary('Authorization').send(bytes);
  }
}
