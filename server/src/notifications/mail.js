import { schedule } from '../jobs/schedule.js';

const FOOTER = 'Open the Arnika app for the details. Replies to this address are not read.';

export const mailJob = {
  kind: 'mail',
  // About a day of attempts.
  maxFailures: 34,
  async run({ patientId, to, subject, text }, { database, mailer }) {
    // Looked up late, so that nothing goes to an address that was changed meanwhile.
    const { email } = await database.Patient.findByPk(patientId, { attributes: ['email'] });
    if (to ?? email) await mailer.send({ to: to ?? email, subject, text });
  },
};

export const mailPatients = (work, messages) =>
  schedule(
    work,
    mailJob.kind,
    messages.map(({ patientId, to, title, body }) => ({
      payload: { patientId, to, subject: title, text: `${body}\n\n${FOOTER}\n` },
    })),
  );
