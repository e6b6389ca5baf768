import multer from 'multer';
import { HttpError } from '../errors.js';

const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;
const MAX_FIELD_BYTES = 64 * 1024;
const SIZE_ERROR_CODES = ['LIMIT_FILE_SIZE', 'LIMIT_FILE_COUNT', 'LIMIT_FIELD_VALUE'];

const readParts = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fieldSize: MAX_FIELD_BYTES, fields: 10 },
}).any();

function convertParserError(error) {
  return SIZE_ERROR_CODES.includes(error.code)
    ? new HttpError(413, 'too_large', error.message)
    : new HttpError(422, 'invalid_input', `The multipart body is malformed: ${error.message}`);
}

/** Sets `request.files` and `request.body`. In the body a file is an empty string, so that a schema can name it. */
export async function readMultipartBody(request, response) {
  const error = await new Promise(resolve => readParts(request, response, resolve));
  if (error) {
    throw convertParserError(error);
  }
  const fileEntries = request.files.map(file => [file.fieldname, '']);
  request.body = { ...request.body, ...Object.fromEntries(fileEntries) };
}
