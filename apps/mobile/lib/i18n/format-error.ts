import { ApiError, NetworkError } from '@/lib/api/errors';

import { i18n } from '.';

export function formatError(error: unknown): string {
  if (error instanceof ApiError && error.body) return error.body.message;
  return i18n.t(error instanceof NetworkError ? 'errors.network' : 'errors.unexpected');
}
