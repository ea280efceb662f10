import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { AttemptLimitService } from './attempt-limit.service.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { SignInCodeService } from './sign-in-code.service.js';
import { TokenService } from './token.service.js';

@Module({
  imports: [MailModule, UsersModule],
  controllers: [AuthController],
  providers: [AttemptLimitService, AuthService, SignInCodeService, TokenService],
  exports: [TokenService],
})
export class AuthModule {}
