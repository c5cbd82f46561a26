import { inZone } from '@arnika/rules/time';
import { mailPatients } from './mail.js';

/**
 * A message is `{patientId, type, title, body, targetId}`. Its words may reach a mailbox or a lock
 * screen, so they name no specialty, doctor, facility, drug or finding.
 */
export const notify = ({ database, transaction, now }, messages) =>
  database.Notification.bulkCreate(
    messages.map((message) => ({ ...message, createdAt: now })),
    { returning: false, transaction },
  );

export async function notifyAndMail(work, messages) {
  await notify(work, messages);
  await mailPatients(work, messages);
}

export const inWords = (instant, zone) => inZone(instant, zone).format('dddd D MMMM [at] HH:mm');
