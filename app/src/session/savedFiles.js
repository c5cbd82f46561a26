import { downloadAttachment } from '../services/results';

const MAX_TOTAL_BYTES = 200 * 2 ** 20;

export const fileNameOf = (resultId, attachment) => `${resultId}_${attachment.id}`;

export const resultIdOfFile = (name) => name.split('_')[0];

/** Attachments that were opened once, encrypted under the vault's key. The oldest make room for the new. */
export function createSavedFiles(files, vault) {
  const names = async () => (await files.list()).map(({ name }) => name);

  async function makeRoomFor(size) {
    let total = size;
    const newestFirst = (await files.list()).sort(
      (one, other) => other.lastModified - one.lastModified,
    );
    for (const file of newestFirst) {
      total += file.size;
      if (total > MAX_TOTAL_BYTES) await files.remove(file.name);
    }
  }

  const save = (name, bytes) =>
    vault.change(async (box) => {
      await makeRoomFor(bytes.length);
      await files.write(name, await box.seal(bytes, name));
    });

  async function removeWhere(isUnwanted) {
    for (const name of (await names()).filter(isUnwanted)) await files.remove(name);
  }

  async function read(name) {
    try {
      return await vault.unseal(await files.read(name), name);
    } catch {
      await removeWhere((damaged) => damaged === name);
      return null;
    }
  }

  return {
    names,
    removeWhere,

    async bytesOf(resultId, attachment, onProgress) {
      const name = fileNameOf(resultId, attachment);
      const saved = await read(name);
      if (saved) return saved;

      const bytes = await downloadAttachment(attachment, onProgress);
      // On a full phone the file still opens. It is just not marked as saved.
      await save(name, bytes).catch(() => removeWhere((partial) => partial === name));
      return bytes;
    },
  };
}
