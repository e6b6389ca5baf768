/** An expected failure, sent to the client as `{ code, message, fields }`. */
export class HttpError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code, message) {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code, message) {
    super(403, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(message) {
    super(404, 'not_found', message);
  }
}

export class ConflictError extends HttpError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class InvalidFieldError extends HttpError {
  constructor(fieldName, code, message) {
    super(422, 'invalid_input', message, { [fieldName]: { code, message } });
  }
}

export class UnavailableError extends HttpError {
  constructor(code, message) {
    super(503, code, message);
  }
}

/** A cause that the operator can fix: a setting, an argument or an import file. Printed without a stack trace. */
export class OperatorError extends Error {}
