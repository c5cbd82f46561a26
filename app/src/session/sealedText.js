import { fromByteArray, toByteArray } from 'base64-js';

// `box` is what `device.cipher.withKey` returns.

export const sealText = async (box, text, label) =>
  fromByteArray(await box.seal(new TextEncoder().encode(text), label));

export const openText = async (box, sealed, label) =>
  new TextDecoder().decode(await box.open(toByteArray(sealed), label));
