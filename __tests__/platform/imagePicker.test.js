import { nativeModules } from './support/nativeModules';
import { imagePicker } from '../../src/platform/imagePicker';

function setCameraResponse(response) {
  nativeModules.ImagePicker.launchCamera.mockImplementation((options, callback) => callback(response));
}

it('returns a multipart value with a name and a type even if the asset has none', async () => {
  setCameraResponse({ assets: [{ uri: 'file:///cache/1' }] });

  expect(await imagePicker.pickPhoto('camera')).toEqual({
    uri: 'file:///cache/1',
    formDataValue: { uri: 'file:///cache/1', name: 'photo.jpg', type: 'image/jpeg' },
  });
});

it('returns null when the user cancels', async () => {
  setCameraResponse({ didCancel: true });

  expect(await imagePicker.pickPhoto('camera')).toBeNull();
});

it.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
])('rejects the native error %s with the code %s', async (errorCode, code) => {
  setCameraResponse({ errorCode });

  await expect(imagePicker.pickPhoto('camera')).rejects.toMatchObject({ code });
});
