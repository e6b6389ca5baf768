import samplePhoto from './samplePhoto.json';

/** Picks a sample photo. A device state with `imagePickerErrorCode`, `denied` or `unavailable`, makes it fail. */
export function createFakeImagePicker(device) {
  return {
    async pickPhoto() {
      const code = device.state.imagePickerErrorCode;
      if (code) {
        throw Object.assign(new Error(`Image picker failed with code "${code}"`), { code });
      }
      const bytes = Uint8Array.from(global.atob(samplePhoto.jpegBase64), character =>
        character.charCodeAt(0),
      );
      return {
        uri: `data:image/jpeg;base64,${samplePhoto.jpegBase64}`,
        formDataValue: new Blob([bytes], { type: 'image/jpeg' }),
      };
    },
  };
}
