import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const PDF = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const folder = () => new Directory(Paths.cache, 'viewing');

function plainCopyOf({ name, bytes }) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

const shareFile = (file) => shareAsync(file.uri, { mimeType: PDF, UTI: 'com.adobe.pdf' });

/** Hands a PDF, `{name, bytes}`, to other apps. They need a plain copy, which `clear` deletes. */
export const viewer = {
  async open(pdf) {
    const file = plainCopyOf(pdf);
    // The share sheet of iOS previews a file. Android's only sends it, so it is for phones with no viewer.
    if (Platform.OS !== 'android') return shareFile(file);
    const intent = { data: file.contentUri, type: PDF, flags: FLAG_GRANT_READ_URI_PERMISSION };
    return startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
  },

  share: async (pdf) => shareFile(plainCopyOf(pdf)),

  async clear() {
    if (folder().exists) folder().delete();
  },
};
