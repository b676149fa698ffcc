/** Becomes the API's error body. `details` holds its optional properties. */
class HttpError extends Error {
  constructor(status, code, details = {}) {
    super(code.replaceAll('_', ' '));
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

module.exports = {HttpError};
