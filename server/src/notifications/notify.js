import { inZone } from '@arnika/rules/time';
import { mailPatients } from './mail.js';

/**
 * A message is `{patientId, type, title, body, targetId}`. Its words may reach a mailbox or a lock
 * screen, so they name no specialty, doctor, facility, drug or finding.
 */
export async function notify({ database, transaction, now }, messages) {
  if (messages.length === 0) return;
  const where = { id: messages.map(({ patientId }) => patientId), closedAt: null };
  const reachable = new Set(
    (await database.Patient.findAll({ attributes: ['id'], where, transaction })).map(
      ({ id }) => id,
    ),
  );
  await database.Notification.bulkCreate(
    messages
      .filter(({ patientId }) => reachable.has(patientId))
      .map((message) => ({ ...message, createdAt: now })),
    { returning: false, transaction },
  );
}

export async function notifyAndMail(work, messages) {
  await notify(work, messages);
  await mailPatients(work, messages);
}

export const inWords = (instant, zone) => inZone(instant, zone).format('dddd D MMMM [at] HH:mm');
