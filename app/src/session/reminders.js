import pLimit from 'p-limit';
import { remindersOf } from '../utils/reminders';

/** The phone's own reminders of visits. Changes take turns, so that none outlives a sign-out. */
export function createReminders(notifier, settings) {
  const inTurn = pLimit(1);

  // Asked once, when there is first something to remind of.
  async function isAllowed() {
    if (settings.get().wasAskedToNotify) return (await notifier.permission()) === 'granted';
    await settings.set({ wasAskedToNotify: true });
    return (await notifier.askPermission()) === 'granted';
  }

  return {
    follow: (visits) =>
      inTurn(async () => {
        await notifier.cancelScheduled();
        const reminders = visits.flatMap((visit) => remindersOf(visit, new Date()));
        if (reminders.length === 0 || !(await isAllowed())) return;
        for (const reminder of reminders) await notifier.show(reminder);
      }),

    erase: () => inTurn(() => Promise.all([notifier.cancelScheduled(), notifier.dismissShown()])),
  };
}
