import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';

const MIME_TYPES = { json: 'application/json', txt: 'text/plain' };

function encodeBase64(text) {
  const utf8Bytes = encodeURIComponent(text).replace(/%(\w\w)/g, (match, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return global.btoa(utf8Bytes);
}

export const share = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  /** `fileName` ends in `.json` or `.txt`. */
  async shareFile({ fileName, content }) {
    const [, baseName, extension] = fileName.match(/^(.+)\.(\w+)$/);
    const type = MIME_TYPES[extension];
    await FileShare.open({
      url: `data:${type};base64,${encodeBase64(content)}`,
      type,
      // Android appends the extension of the type itself.
      filename: Platform.OS === 'android' ? baseName : fileName,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
