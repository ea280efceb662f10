import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { ApiErrorResponse } from '../http/api-error-response.decorator.js';
import { RATE_LIMITS } from '../http/rate-limits.js';
import { Auth, type AuthContext } from './auth.decorator.js';
import {
  type CodeCredentials,
  codeCredentialsSchema,
  type CodeRequest,
  codeRequestSchema,
  type PasswordCredentials,
  passwordCredentialsSchema,
  type SignInResult,
  signInResultSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { Public } from './public.decorator.js';
import { SignInCodeService } from './sign-in-code.service.js';
import { TokenService } from './token.service.js';

@Controller('auth')
@Throttle({ default: RATE_LIMITS.auth })
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly signInCodeService: SignInCodeService,
    private readonly tokenService: TokenService,
  ) {}

  @Post('code')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'A code was sent, whether or not the address has an account.' })
  @ApiErrorResponse(HttpStatus.TOO_MANY_REQUESTS, 'The address has had 5 codes in an hour.')
  @ApiErrorResponse(HttpStatus.SERVICE_UNAVAILABLE, 'The SMTP server did not accept the message.')
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): Promise<void> {
    return this.signInCodeService.sendCode(body.email);
  }

  @Post('verify')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'Signed in. A new address gets an account.', standardSchema: signInResultSchema })
  @ApiErrorResponse(HttpStatus.UNAUTHORIZED, 'The code is invalid or expired.')
  @ApiErrorResponse(HttpStatus.TOO_MANY_REQUESTS, 'The address has had 20 wrong codes in a day.')
  verifyCode(@Body({ schema: codeCredentialsSchema }) body: CodeCredentials): Promise<SignInResult> {
    return this.authService.signInWithCode(body);
  }

  @Post('password')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'Signed in.', standardSchema: signInResultSchema })
  @ApiErrorResponse(HttpStatus.UNAUTHORIZED, 'The address or the password is incorrect.')
  @ApiErrorResponse(HttpStatus.TOO_MANY_REQUESTS, 'The address has had 20 wrong passwords in a day.')
  signInWithPassword(@Body({ schema: passwordCredentialsSchema }) body: PasswordCredentials): Promise<SignInResult> {
    return this.authService.signInWithPassword(body);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The bearer token is revoked.' })
  signOut(@Auth() auth: AuthContext): Promise<void> {
    return this.tokenService.revokeToken(auth.tokenHash);
  }
}
