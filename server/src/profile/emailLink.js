import { after, DAY } from '@arnika/rules/time';
import { Op } from 'sequelize';
import { webPage } from '../http/webPage.js';
import { schedule } from '../jobs/schedule.js';
import { mailJob } from '../notifications/mail.js';
import { hashOf, newSecret } from '../sign-in/tokens.js';
import { saveContactEdits } from './contactChanges.js';
import { withPatientLocked } from './withPatientLocked.js';

export const NO_PENDING_EMAIL = {
  pendingEmail: null,
  emailLinkHash: null,
  emailLinkExpiresAt: null,
};

// The link is made as it is sent, so that the database never holds more than its hash.
export const emailLinkJob = {
  kind: 'email-link',
  maxFailures: mailJob.maxFailures,
  async run({ patientId, to }, { database, clock, mailer, settings }) {
    const token = newSecret();
    const [isStillWanted] = await database.Patient.update(
      { emailLinkHash: hashOf(token), emailLinkExpiresAt: after(clock.now(), DAY) },
      { where: { id: patientId, pendingEmail: to } },
    );
    if (!isStillWanted) return;
    await mailer.send({
      to,
      subject: 'Confirm your e-mail address',
      text: `To use this address with Arnika, open this link within 24 hours:\n\n${settings.publicUrl}/confirm-email/${token}\n\nIf you did not ask for this, ignore this message.\n`,
    });
  },
};

export const sendEmailLink = (work, patientId, to) =>
  schedule(work, emailLinkJob.kind, [{ key: patientId, payload: { patientId, to } }]);

const DEAD_LINK = {
  status: 404,
  title: 'This link no longer works',
  text: 'It was used already, or is over 24 hours old. You can ask for another in the app, under Profile.',
};

const findByLink = ({ database, clock }, { token }, transaction) =>
  database.Patient.findOne({
    where: { emailLinkHash: hashOf(token), emailLinkExpiresAt: { [Op.gt]: clock.now() } },
    transaction,
  });

export const emailLinkRoutes = [
  webPage({
    path: '/confirm-email/:token',
    summary:
      'The page behind the e-mailed link. It changes nothing, since mail scanners open links.',
    async handle({ params }, context) {
      const patient = await findByLink(context, params);
      if (!patient) return DEAD_LINK;
      return {
        title: 'Confirm your e-mail address',
        text: `Arnika will write to ${patient.pendingEmail} from now on.`,
        action: { label: 'Confirm' },
      };
    },
  }),
  webPage({
    method: 'post',
    path: '/confirm-email/:token',
    summary: 'Confirm a new e-mail address',
    async handle({ params }, context) {
      const found = await findByLink(context, params);
      if (!found) return DEAD_LINK;

      return withPatientLocked(context, found.id, async (work) => {
        const patient = await findByLink(context, params, work.transaction);
        if (!patient) return DEAD_LINK;
        await saveContactEdits(
          work,
          patient.set({ email: patient.pendingEmail, ...NO_PENDING_EMAIL }),
        );
        return { title: 'E-mail address confirmed', text: 'You can close this page.' };
      });
    },
  }),
];
