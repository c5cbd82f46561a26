import { notifier } from './notifier';

/**
 * The PushChannel interface. Arnika ships with no push vendor, so this one has no token and gets no
 * messages. A clinic that takes a vendor hands `<App>` its own channel as `device.push`.
 */
export const pushChannel = {
  /** Resolves with this phone's token, or null. */
  register: async () => null,
  /** Calls `handler({type})` for each message, with a notification's type. Returns a function that stops. */
  onMessage: (_handler) => () => {},
  /** Resolves with granted, denied or undetermined. */
  permission: notifier.permission,
};
