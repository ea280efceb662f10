import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const IS_PUBLIC_KEY = 'isPublic';

/** Exempts a route from `AuthGuard`, and from the bearer requirement in OpenAPI. */
export const Public = (): MethodDecorator => applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));
