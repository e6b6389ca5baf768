const { captureFlow } = require('../support/screenCapture');

captureFlow('map without a Maps key', async ({ open, capture }) => {
  await open({ path: 'map', device: { hasMap: false } });
  await capture('map-unavailable');
});

captureFlow('map without location permission', async ({ open, capture }) => {
  await open({ path: 'map', device: { permissions: { location: 'denied' } } });
  await capture('map-no-permission');
});
