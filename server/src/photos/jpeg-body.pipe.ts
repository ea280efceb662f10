import { BadRequestException, Injectable, type PipeTransform, UnsupportedMediaTypeException } from '@nestjs/common';
import { JPEG_MEDIA_TYPE } from './photo-format.js';

@Injectable()
export class JpegBodyPipe implements PipeTransform<unknown, Buffer> {
  transform(body: unknown): Buffer {
    // The raw body parser runs only for JPEG_MEDIA_TYPE.
    if (!Buffer.isBuffer(body)) {
      throw new UnsupportedMediaTypeException(`expected a body with Content-Type ${JPEG_MEDIA_TYPE}`);
    }
    if (body.length === 0) {
      throw new BadRequestException('body is empty');
    }
    return body;
  }
}
