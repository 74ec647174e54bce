import { AppError } from '../domain/errors';

// For responses without the API's error body, such as a proxy's.
const ERROR_CODES_BY_STATUS = {
  401: 'invalid_token',
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

function isTransientStatus(status) {
  return status === 408 || status === 429 || status >= 500;
}

/** Converts an axios error. It is not kept as `cause`: it holds the tokens. */
export function normalizeError({ response }) {
  if (!response) {
    return new AppError('network');
  }
  const { status, data } = response;
  const fallbackCode = isTransientStatus(status)
    ? 'service_unavailable'
    : 'unknown';
  const code = data?.code ?? ERROR_CODES_BY_STATUS[status] ?? fallbackCode;
  return new AppError(code, {
    status,
    fields: data?.fields ?? undefined,
    current: data?.current ?? undefined,
  });
}

/** Tells whether the server judged the request, so that a retry cannot help. */
export function isRefusal({ status }) {
  return status >= 400 && status !== 401 && !isTransientStatus(status);
}
