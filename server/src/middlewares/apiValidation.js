import OpenApiValidator from 'express-openapi-validator';
import { loadApiDocument } from '../config/apiDocument.js';

export const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;

/** Rejects every request that openapi.yaml does not describe, and converts query parameters to their types. */
export function createApiValidator() {
  return OpenApiValidator.middleware({
    apiSpec: loadApiDocument(),
    validateApiSpec: false,
    validateSecurity: false,
    ajvFormats: { mode: 'full' },
    validateRequests: { allErrors: true },
    fileUploader: { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 } },
  });
}
