import { createPushService } from '../../src/platform/pushService';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakePlatform } from '../fakes/fakePlatform';
import { API_BASE_URL } from './apiBaseUrl';
import PreviewDateTimePicker from './PreviewDateTimePicker';
import { PREVIEW_MAP_COMPONENTS } from './map/previewMap';

const DEVICE_STORAGE_KEY = 'preview-device';

const browserStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** The fake device keeps its state over a reload, as a phone does over a restart of the app. */
export function createPreviewDevice() {
  const linkPath = new URLSearchParams(location.search).get('link');
  const device = createFakeDevice({
    ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY)),
    initialUrl: linkPath && `wegwart://${linkPath}`,
  });
  device.subscribe(state => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)));
  return device;
}

export function createPreviewPlatform(device) {
  const platform = createFakePlatform({
    device,
    apiBaseUrl: API_BASE_URL,
    storage: browserStorage,
    mapComponents: PREVIEW_MAP_COMPONENTS,
  });
  return {
    ...platform,
    DateTimePicker: PreviewDateTimePicker,
    createPushService: device.state.pushSource === 'socket' ? createPushService : platform.createPushService,
  };
}
