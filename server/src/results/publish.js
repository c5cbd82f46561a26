import { inZone } from '@arnika/rules/time';
import { derivedId } from '../database/derivedId.js';
import { requireKnown } from '../database/records.js';
import { notify } from '../notifications/notify.js';
import { reviseRecord } from '../profile/reviseRecord.js';
import { hashOf } from '../sign-in/tokens.js';
import { identifyFiles, storeFiles } from './attachments.js';
import { workOutFlag } from './flags.js';

const NEWS = {
  first: { title: 'You have a new result', body: 'It is ready to read.' },
  correction: {
    title: 'A result was corrected',
    body: 'Please read it again: it replaces the earlier version.',
  },
};

async function zoneOf({ database, transaction, settings }, { facilityId, followUpTypeId }) {
  await requireKnown(database.ConsultationType, [['followUpTypeId', followUpTypeId]], transaction);
  await requireKnown(database.Facility, [['facilityId', facilityId]], transaction);
  return (
    (await database.Facility.findByPk(facilityId, { transaction }))?.timezone ??
    settings.clinicTimezone
  );
}

const completeItems = (resultId, items) =>
  items.map((item, index) => ({
    ...item,
    id: derivedId(resultId, index),
    resultId,
    flag: item.flag ?? workOutFlag(item),
  }));

/** Marks the content as seen by the patient, as a first issue or a correction, and tells them. */
function announce(work, result) {
  const isCorrection = Boolean(result.shownHash);
  result.set({
    shownHash: result.contentHash,
    isRead: false,
    [isCorrection ? 'correctedAt' : 'publishedAt']: work.now,
  });
  const news = isCorrection ? NEWS.correction : NEWS.first;
  return notify(work, [
    { ...news, patientId: result.patientId, type: 'result', targetId: result.id },
  ]);
}

/** Publishes, holds back, corrects or withdraws a result. `sent` has passed `publishedResult`. */
export function publishResult(work, sent) {
  const { database, transaction, now } = work;
  const { id, patientId, updatedAt, published, ...fields } = sent;
  const files = identifyFiles(id, sent.attachments);
  const content = { ...fields, attachments: files.map((file) => file.description) };
  const contentHash = hashOf(JSON.stringify(content));

  return reviseRecord(work, database.Result, sent, async (result) => {
    const isNewContent = contentHash !== result.contentHash;

    if (isNewContent) {
      const timezone = await zoneOf(work, content);
      result.set({
        ...content,
        contentHash,
        timezone,
        version: (result.version ?? 0) + 1,
        sortsAt: inZone(content.takenAt, timezone).toDate(),
        items: completeItems(id, content.items),
      });
    }
    if (published && contentHash !== result.shownHash) await announce(work, result);
    await result.set({ published }).save({ transaction });

    if (isNewContent) {
      await database.ResultVersion.create(
        { resultId: id, version: result.version, content, storedAt: now },
        { transaction },
      );
      await storeFiles(work, id, files);
    }
  });
}
