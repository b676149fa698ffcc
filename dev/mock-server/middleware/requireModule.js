const {HttpError} = require('../HttpError');

const requireModule = moduleKey => (request, response, next) => {
  if (!request.organization.settings.modules[moduleKey]) {
    throw new HttpError(403, 'module_disabled');
  }
  next();
};

module.exports = {requireModule};
