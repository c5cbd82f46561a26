import pLimit from 'p-limit';
import { openText, sealText } from './sealedText';

const ANY_FORMAT = 'arnika.cache.';
const THIS_FORMAT = `${ANY_FORMAT}1.`;

// Android cannot read back a value over 2 MB.
const PART_LENGTH = 1_000_000;

/** The encrypted store: named JSON entries, each sealed by itself, under a key in the keychain. */
export function createVault({ storage, keychain, cipher }) {
  let box = null;
  // Changes take turns, so that none can land after the erasure that followed it.
  const inTurn = pLimit(1);

  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function removeUnder(prefix, spared = []) {
    const keys = (await keysUnder(prefix)).filter((key) => !spared.includes(key));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  const prefixOf = (name) => `${THIS_FORMAT}${name}#`;
  const partKeys = (name, count) =>
    Array.from({ length: count }, (_, part) => prefixOf(name) + part);
  const remove = (name) => inTurn(() => removeUnder(prefixOf(name)));

  /** Runs `change(box)` in its turn, unless the vault has been erased by then. */
  function change(task) {
    const boxAtCall = box;
    return inTurn(() => box && box === boxAtCall && task(box));
  }

  return {
    /** Returns false where there is no key, as after a restore to another phone. */
    async open() {
      if (box) return true;
      const key = await keychain.read();
      box = key && (await cipher.withKey(key));
      return Boolean(box);
    },

    create: () =>
      inTurn(async () => {
        const key = await cipher.newKey();
        await keychain.write(key);
        box = await cipher.withKey(key);
      }),

    erase() {
      box = null;
      return inTurn(() => Promise.all([keychain.erase(), removeUnder(ANY_FORMAT)]));
    },

    /** An entry that is missing or damaged reads as undefined. */
    async read(name) {
      try {
        const { length } = await keysUnder(prefixOf(name));
        if (length === 0 || !box) return undefined;
        const parts = new Map(await storage.multiGet(partKeys(name, length)));
        const sealed = partKeys(name, length)
          .map((key) => parts.get(key))
          .join('');
        return JSON.parse(await openText(box, sealed, name));
      } catch {
        await remove(name).catch(() => {});
        return undefined;
      }
    },

    write: (name, value) =>
      change(async (openBox) => {
        const sealed = await sealText(openBox, JSON.stringify(value), name);
        const keys = partKeys(name, Math.ceil(sealed.length / PART_LENGTH));
        await storage.multiSet(
          keys.map((key, part) => [
            key,
            sealed.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH),
          ]),
        );
        await removeUnder(prefixOf(name), keys);
      }),

    /** The stored length of each entry whose name starts with `prefix`, by name. */
    lengthsUnder: (prefix) =>
      inTurn(async () => {
        const lengths = new Map();
        for (const key of await keysUnder(THIS_FORMAT + prefix)) {
          const name = key.slice(THIS_FORMAT.length, key.lastIndexOf('#'));
          lengths.set(name, (lengths.get(name) ?? 0) + (await storage.getItem(key)).length);
        }
        return lengths;
      }),

    remove,
    change,
    unseal: (bytes, label) => box.open(bytes, label),
  };
}
