import { HttpError } from '../errors.js';
import { isStorageFailure } from '../utils/storageFailure.js';

const CODE_BY_CLIENT_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'too_large',
  415: 'unsupported_media_type',
};

function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.status === 400) {
    return new HttpError(422, 'invalid_input', error.message);
  }
  if (error.status in CODE_BY_CLIENT_STATUS) {
    return new HttpError(error.status, CODE_BY_CLIENT_STATUS[error.status], error.message);
  }
  if (isStorageFailure(error)) {
    return new HttpError(503, 'storage_unavailable', `Storage is unavailable (${error.code})`);
  }
  return new HttpError(500, 'internal_error', 'Unexpected server error');
}

export function createErrorResponder(logger) {
  return (error, request, response, next) => {
    const { status, code, message, fields } = convertToHttpError(error);
    if (status >= 500 && !(error instanceof HttpError)) {
      logger.error({ stack: error.stack, route: request.route?.path }, 'request failed');
    }
    if (response.headersSent) {
      next(error);
      return;
    }
    response.status(status).json({ code, message, fields });
  };
}
