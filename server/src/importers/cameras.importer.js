import { CAMERA_TABLE } from '../repositories/camera.repository.js';
import {
  createField,
  createIdField,
  createInstantField,
  createTextField,
  readRecordsById,
  replaceSourceRows,
  ValueError,
} from './records/index.js';

const MAX_URL_LENGTH = 2000;

function parseImageUrl(text) {
  if (text.length > MAX_URL_LENGTH) {
    throw new ValueError(`is longer than ${MAX_URL_LENGTH} characters`);
  }
  if (/^\/\w\S*$/.test(text)) {
    return text;
  }
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new ValueError('is neither an HTTP(S) URL nor a path on this server that starts with "/"');
  }
  return new URL(text).href;
}

const CAMERA_FORMAT = {
  hasPosition: true,
  fields: {
    id: createIdField(),
    name: createTextField({ isRequired: true }),
    imageUrl: createField(parseImageUrl, { isRequired: true }),
    updatedAt: createInstantField(),
  },
};

export async function importCameras(context, options) {
  const { records, notices } = await readRecordsById(options, CAMERA_FORMAT);
  const cleartextCount = records.filter(camera => camera.imageUrl.startsWith('http:')).length;
  if (cleartextCount > 0) {
    notices.push(
      `Cameras with an http: imageUrl, which release builds of the app cannot load: ${cleartextCount}`,
    );
  }
  const counts = await replaceSourceRows(context, { ...options, table: CAMERA_TABLE, rows: records });
  return { counts, notices };
}
