import { Controller, Delete, Get, Header, HttpCode, HttpStatus, Param, Post, StreamableFile } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { Auth, type AuthContext } from '../auth/auth.decorator.js';
import { Public } from '../auth/public.decorator.js';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';
import { RATE_LIMITS } from '../http/rate-limits.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountExportService } from './account-export.service.js';
import { type AccountExport, accountExportSchema } from './account.schemas.js';
import { PhotoArchiveService } from './photo-archive.service.js';

const ZIP_MEDIA_TYPE = 'application/zip';

@Controller('account')
export class AccountController {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly accountExportService: AccountExportService,
    private readonly photoArchiveService: PhotoArchiveService,
  ) {}

  @Post('export')
  @Throttle({ default: RATE_LIMITS.export })
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'Every record, and links to the photos.', standardSchema: accountExportSchema })
  exportAccount(@Auth() auth: AuthContext): Promise<AccountExport> {
    return this.accountExportService.exportAccount(auth.userId);
  }

  @Get('archives/:token')
  @Public()
  @Throttle({ default: RATE_LIMITS.export })
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'One part of an export.',
    content: { [ZIP_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  })
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'The link is unknown or expired.')
  async downloadArchive(@Param('token') token: string): Promise<StreamableFile> {
    const { fileName, stream } = await this.photoArchiveService.openArchive(token);
    return new StreamableFile(stream, {
      type: ZIP_MEDIA_TYPE,
      disposition: `attachment; filename="${fileName}"`,
    });
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'Every token is revoked and the purge is scheduled.' })
  deleteAccount(@Auth() auth: AuthContext): Promise<void> {
    return this.accountDeletionService.deleteAccount(auth.userId);
  }
}
