import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system may empty just before the file is needed.
const folder = () => new Directory(Paths.document, 'attachments');

/** Lasting storage for bytes that are already encrypted. */
export const files = {
  async write(name, bytes) {
    folder().create({ idempotent: true });
    const file = new File(folder(), name);
    file.create({ overwrite: true });
    file.write(bytes);
  },
  read: async (name) => new File(folder(), name).bytes(),
  remove: async (name) => new File(folder(), name).delete(),
  list: async () =>
    (folder().exists ? folder().list() : []).map(({ name, size, lastModified }) => ({
      name,
      size,
      lastModified,
    })),
};
