const {HttpError} = require('../HttpError');
const {localize} = require('../localize');

/** Maps an error of Express or of the contract validator to the API's errors. */
const toHttpError = error => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.status === 400 && error.errors) {
    const entries = error.errors.map(({path, message}) => [
      path.split('/').at(-1),
      message,
    ]);
    return new HttpError(422, 'validation_failed', {
      fieldErrors: Object.fromEntries(entries),
    });
  }
  if (error.status < 500) {
    return new HttpError(
      error.status,
      error.status === 404 ? 'not_found' : 'bad_request',
    );
  }
  console.error(error);
  return new HttpError(500, 'internal_error');
};

const sendError = (error, request, response, next) => {
  // The client cancelled the request, so nobody reads a response.
  if (request.socket.destroyed) {
    return;
  }
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status, code, message, details} = toHttpError(error);
  response
    .status(status)
    .json({code, message, ...localize(details, request.language)});
};

module.exports = {sendError};
