import { Injectable, UnauthorizedException } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AccountDeletedException } from '../users/account-deleted.exception.js';
import type { AuthContext } from './auth.decorator.js';
import { AuthTokenEntity } from './entities/auth-token.entity.js';
import { generateToken, hashToken } from './opaque-token.js';

@Injectable()
export class TokenService {
  constructor(private readonly dataSource: DataSource) {}

  async issueToken(userId: string, manager: EntityManager): Promise<string> {
    const token = generateToken();
    await manager.insert(AuthTokenEntity, { tokenHash: hashToken(token), userId });
    return token;
  }

  async authenticateToken(token: string): Promise<AuthContext> {
    const storedToken = await this.dataSource.manager.findOneBy(AuthTokenEntity, { tokenHash: hashToken(token) });
    if (!storedToken) {
      throw new UnauthorizedException('bearer token is unknown or revoked');
    }
    if (storedToken.userId === null) {
      throw new AccountDeletedException();
    }
    return { userId: storedToken.userId, tokenHash: storedToken.tokenHash };
  }

  async revokeToken(tokenHash: string): Promise<void> {
    await this.dataSource.manager.delete(AuthTokenEntity, { tokenHash });
  }

  async revokeAllTokens(userId: string, manager: EntityManager): Promise<void> {
    await manager.delete(AuthTokenEntity, { userId });
  }

  /** The hashes outlive the purge, so a device that reconnects at any later time learns of the deletion. */
  async detachTokens(userId: string, manager: EntityManager): Promise<void> {
    await manager.update(AuthTokenEntity, { userId }, { userId: null });
  }
}
