import { i18n } from '@/locales/i18n';
import * as features from '@/locales/ko';

/** One entry of a 422 response. */
export type ValidationIssue = {
  type: string;
  loc: (string | number)[];
  ctx?: Record<string, unknown>;
};

type ErrorBody = { code?: string; detail?: string | ValidationIssue[] };

const CODES_BY_STATUS: Record<number, string> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  422: 'validation_failed',
  429: 'rate_limited',
};

/** A failed request. `status` is null when no response arrived (offline, unreachable, timeout). */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly issues: ValidationIssue[] = [],
  ) {
    super(`API request failed with code=${code} status=${status}`);
    this.name = 'ApiError';
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export async function parseErrorResponse(response: Response): Promise<ApiError> {
  // A proxy in front of the server may answer with HTML.
  const body: ErrorBody | null = await response.json().catch(() => null);
  const issues = Array.isArray(body?.detail) ? body.detail : [];
  // A path parameter is invalid when a link was cut short, so it names no object.
  if (issues.some(({ loc }) => loc[0] === 'path')) return new ApiError('not_found', 404);
  const code = body?.code ?? CODES_BY_STATUS[response.status] ?? 'unknown';
  return new ApiError(code, response.status, issues);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Looks `code` up in the `apiErrors` of every feature's resource. */
export function translateErrorCode(
  code: string | undefined,
  values: Record<string, unknown> = {},
): string | undefined {
  const keys = Object.keys(features).map((feature) => `${feature}.apiErrors.${code}`);
  return i18n.t(keys, { defaultValue: '', replace: values }) || undefined;
}

/** Returns the sentence to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const unknownMessage = i18n.t('common.apiErrors.unknown');
  if (!(error instanceof ApiError)) return unknownMessage;
  const [issue] = error.issues;
  return (
    translateErrorCode(issue?.type, issue?.ctx) ??
    translateErrorCode(error.code) ??
    translateErrorCode(CODES_BY_STATUS[error.status ?? 0]) ??
    unknownMessage
  );
}
