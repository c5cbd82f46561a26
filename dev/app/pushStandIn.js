/** A PushChannel with no vendor behind it. `emitTestPush('result')` in the console sends it a message. */
export function createPushStandIn(notifier) {
  const handlers = new Set();
  globalThis.emitTestPush = (type = 'general') => handlers.forEach((handler) => handler({ type }));

  return {
    register: async () => 'development-push-token',
    permission: notifier.permission,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
