import { Injectable, UnauthorizedException } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { UserEntity } from '../users/user.entity.js';
import { UsersService } from '../users/users.service.js';
import { AttemptLimitService } from './attempt-limit.service.js';
import type { PasswordCredentials, SignInResult, CodeCredentials } from './auth.schemas.js';
import { hashSecret, verifySecret } from './secret-hash.js';
import { SignInCodeService } from './sign-in-code.service.js';
import { TokenService } from './token.service.js';

const INVALID_PASSWORD_MESSAGE = 'email or password is incorrect';

@Injectable()
export class AuthService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly attemptLimitService: AttemptLimitService,
    private readonly signInCodeService: SignInCodeService,
    private readonly tokenService: TokenService,
    private readonly usersService: UsersService,
  ) {}

  async signInWithCode({ email, code, password }: CodeCredentials): Promise<SignInResult> {
    const verifiedCode = await this.signInCodeService.verifyCode(email, code);
    const passwordHash = password === undefined ? null : await hashSecret(password);
    return this.dataSource.transaction(async (manager) => {
      await this.signInCodeService.consumeCode(verifiedCode, manager);
      const userId = await this.usersService.findOrCreateUserId(email, manager);
      if (passwordHash !== null) {
        await manager.update(UserEntity, { id: userId }, { passwordHash });
        await this.tokenService.revokeAllTokens(userId, manager);
      }
      return this.completeSignIn(userId, manager);
    });
  }

  async signInWithPassword({ email, password }: PasswordCredentials): Promise<SignInResult> {
    const attemptId = await this.attemptLimitService.recordAttempt(email, 'passwordCheck');
    const user = await this.dataSource.manager.findOneBy(UserEntity, { email });
    const isPasswordCorrect = await verifySecret(user?.passwordHash ?? null, password);
    if (!user || !isPasswordCorrect) {
      throw new UnauthorizedException(INVALID_PASSWORD_MESSAGE);
    }
    await this.attemptLimitService.deleteAttempt(attemptId);
    return this.dataSource.transaction(async (manager) => {
      // A password reset or an account deletion can commit while the hash is being verified.
      const lockedUser = await manager.findOne(UserEntity, {
        where: { id: user.id },
        lock: { mode: 'pessimistic_read' },
      });
      if (lockedUser?.passwordHash !== user.passwordHash) {
        throw new UnauthorizedException(INVALID_PASSWORD_MESSAGE);
      }
      return this.completeSignIn(user.id, manager);
    });
  }

  private async completeSignIn(userId: string, manager: EntityManager): Promise<SignInResult> {
    return {
      token: await this.tokenService.issueToken(userId, manager),
      user: await this.usersService.getUser(userId, manager),
    };
  }
}
