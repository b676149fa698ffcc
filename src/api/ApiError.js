import * as v from 'valibot';

const CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'already_processed',
  413: 'attachment_too_large',
  429: 'rate_limited',
};

const errorBodySchema = v.object({
  code: v.string(),
  message: v.fallback(v.nullish(v.string()), null),
  fieldErrors: v.fallback(v.nullish(v.record(v.string(), v.string())), null),
  remainingAttempts: v.fallback(v.nullish(v.number()), null),
  documentId: v.fallback(v.nullish(v.string()), null),
  attachmentIds: v.fallback(v.nullish(v.array(v.string())), null),
});

/**
 * A failure that the UI can describe by `code`. It never holds the request, so no
 * token or password travels with it.
 */
export class ApiError extends Error {
  constructor(code, details = {}) {
    super(`API request failed with code ${code}`);
    Object.assign(this, {code}, details);
  }
}

export const createResponseError = ({status, data}) => {
  const body = v.safeParse(errorBodySchema, data);
  if (!body.success) {
    return new ApiError(
      CODES_BY_STATUS[status] ??
        (status >= 500 ? 'server_error' : 'invalid_response'),
      {status},
    );
  }
  const {code, message, ...details} = body.output;
  return new ApiError(code, {status, serverMessage: message, ...details});
};

/** Returns `data` as `schema` reads it, or throws invalid_response. */
export const parseResponse = (schema, data) => {
  const result = v.safeParse(schema, data, {abortEarly: true});
  if (!result.success) {
    throw new ApiError('invalid_response');
  }
  return result.output;
};

export const isAccessRefused = error => [403, 404].includes(error?.status);
