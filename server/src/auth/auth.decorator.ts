import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

export type AuthContext = { userId: string; tokenHash: string };

export type AuthenticatedRequest = Request & { auth: AuthContext };

/** Injects the `AuthContext` that `AuthGuard` attached to the request. */
export const Auth = createParamDecorator(
  (_data: unknown, context: ExecutionContext): AuthContext =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().auth,
);
