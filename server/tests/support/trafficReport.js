import sharp from 'sharp';

/** A 40 by 20 pixel JPEG that carries EXIF data and is to be shown rotated by 90 degrees. */
export function createPhoto() {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: 'grey' } })
    .withExif({ IFD0: { Copyright: 'Private' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export function postTrafficReport(api, account, { photo, idempotencyKey, ...fields } = {}) {
  const request = api
    .post('/traffic-reports')
    .set(account.headers)
    .field({ type: 'damage', lat: '48.2', lng: '16.4', text: 'Schlagloch', ...fields });
  if (idempotencyKey) {
    request.set('Idempotency-Key', idempotencyKey);
  }
  return photo ? request.attach('photo', photo, 'photo.jpg') : request;
}

export async function listOwnTrafficReports(api, account) {
  return (await api.get('/traffic-reports').set(account.headers)).body.items;
}
