import { tidyContactEdits, tidyEmail } from '@arnika/rules/contact';
import { spendPoint } from '../http/limits.js';
import { refuseFields } from '../http/problem.js';
import { saveContactEdits } from './contactChanges.js';
import { NO_PENDING_EMAIL, sendEmailLink } from './emailLink.js';
import { withOpenPatientLocked } from './withPatientLocked.js';

export async function editContact(context, patientId, typed) {
  if (typed.email && tidyEmail(typed.email))
    await spendPoint(context.limits.emailChanges, patientId);

  return withOpenPatientLocked(context, patientId, async (work) => {
    const patient = await work.database.Patient.findByPk(patientId, {
      transaction: work.transaction,
    });
    const {
      tidy: { email, ...edits },
      complaints,
    } = tidyContactEdits(typed, patient);
    refuseFields(Object.entries(complaints));

    // Naming the present address again calls a pending change off.
    if (email) patient.set(NO_PENDING_EMAIL);
    if (email && email !== patient.email) {
      patient.pendingEmail = email;
      await sendEmailLink(work, patientId, email);
    }
    await saveContactEdits(work, patient.set(edits));
    return patient;
  });
}
