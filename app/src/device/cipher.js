import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

const bytesOf = (label) => new TextEncoder().encode(label);

export const cipher = {
  newId: randomUUID,

  /** A new AES-256 key, as text for the keychain. */
  newKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),

  /** AES-GCM under one key. Bytes open only under the `label` that they were sealed with. */
  async withKey(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'hex');
    return {
      seal: async (bytes, label) =>
        (await aesEncryptAsync(bytes, key, { additionalData: bytesOf(label) })).combined(),
      async open(bytes, label) {
        const sealed = AESSealedData.fromCombined(bytes);
        const opened = await aesDecryptAsync(sealed, key, { additionalData: bytesOf(label) });
        // Before Android 10, zeros are left where the tag was.
        return opened.subarray(0, bytes.length - sealed.ivSize - sealed.tagSize);
      },
    };
  },
};
