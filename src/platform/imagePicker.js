import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PlatformError } from './platformError';

// Resizing also makes iOS encode a JPEG; otherwise it can return HEIC bytes labelled as JPEG.
const PICKER_OPTIONS = { mediaType: 'photo', maxWidth: 1600, maxHeight: 1600, quality: 0.8 };

export const imagePicker = {
  /** Resolves to null if the user cancels. `source` is `camera` or `library`. */
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new PlatformError(
        errorCode === 'permission' ? 'denied' : 'unavailable',
        errorMessage ?? errorCode,
      );
    }
    const [{ uri, fileName, type }] = assets;
    // Android rejects a multipart file without a type.
    return { uri, formDataValue: { uri, name: fileName ?? 'photo.jpg', type: type ?? 'image/jpeg' } };
  },
};
