import { ask } from './dialog.js';

// Setting this in localStorage to "denied" shows what a patient who refuses sees.
const permission = async () => localStorage.getItem('stand-in.notifications') ?? 'granted';

let handleOpen = null;

// Reminders are listed here for the console, and never fire.
globalThis.scheduledReminders = [];

export const notifier = {
  permission,
  askPermission: permission,
  async show(notification) {
    const { at, title, body, data } = notification;
    if (at) globalThis.scheduledReminders.push(notification);
    else
      ask('notification', `${title}: ${body}`, ['Open', 'Dismiss']).then(
        (answer) => answer === 'Open' && handleOpen?.(data),
      );
  },
  cancelScheduled: async () => globalThis.scheduledReminders.splice(0),
  dismissShown: async () => {},
  onOpen(handle) {
    handleOpen = handle;
    return () => {
      handleOpen = null;
    };
  },
};
