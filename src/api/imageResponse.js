import axios from 'axios';

const CHUNK_BYTE_COUNT = 8192;

/** Converts an axios response of the type `arraybuffer` to a data URI. Throws an AxiosError if it is no image. */
export function convertToDataUri({ data, headers }) {
  const contentType = headers['content-type'] ?? '';
  if (!contentType.startsWith('image/')) {
    throw new axios.AxiosError(
      `Content-Type is "${contentType}", expected an image`,
      axios.AxiosError.ERR_BAD_RESPONSE,
    );
  }
  const bytes = new Uint8Array(data);
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return `data:${contentType.split(';')[0]};base64,${global.btoa(binaryText)}`;
}
