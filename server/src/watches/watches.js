import { changeableUntil, MAX_WATCHES, WATCH_LIFETIME } from '@arnika/rules/booking';
import { after } from '@arnika/rules/time';
import { Op } from 'sequelize';
import { findOwnVisit, requireChangeable } from '../booking/visits.js';
import { requireKnown } from '../database/records.js';
import { findPage } from '../http/paging.js';
import { orNotFound, Problem, refuseFields } from '../http/problem.js';
import { startWatching } from './alerts.js';
import { presentWatch } from './shapes.js';

const liveAt = (now) => ({ endsAt: { [Op.gt]: now } });

const earlierOf = (first, second) => (first && first < second ? first : second);

const tiedTo = (visit, createdAt, before) => ({
  appointmentId: visit.id,
  before: earlierOf(before, visit.startAt),
  endsAt: earlierOf(after(createdAt, WATCH_LIFETIME), changeableUntil(visit.startAt)),
});

export const listWatches = ({ database, transaction, now }, where, page = { limit: 1 }) =>
  findPage(database.Watch, page, {
    where: { ...where, ...liveAt(now) },
    include: ['city', 'type', 'doctor', { association: 'facility', include: 'city' }],
    by: 'createdAt',
    direction: 'DESC',
    present: presentWatch,
    transaction,
  });

export async function stopWatch(work, where) {
  const [watch] = (await listWatches(work, where)).items;
  await work.database.Watch.destroy({ where });
  return orNotFound(watch);
}

async function requireCatalogued({ database, transaction }, search) {
  const { ConsultationType, Doctor, Facility } = database;
  const models = { typeId: ConsultationType, doctorId: Doctor, facilityId: Facility };
  for (const [field, model] of Object.entries(models)) {
    await requireKnown(model, [[field, search[field]]], transaction);
  }
  const facility = await Facility.findOne({ where: { cityId: search.cityId }, transaction });
  if (!facility) refuseFields([['cityId', 'No City with a facility has this id']]);
  return { timezone: facility.timezone };
}

async function lifeOf(work, { appointmentId, typeId }, before) {
  if (!appointmentId) return { before, endsAt: after(work.now, WATCH_LIFETIME) };

  const visit = await findOwnVisit(work, work.patient.id, appointmentId);
  // At the very cutoff a visit can still be moved, but a watch would be over as it began.
  requireChangeable(visit, after(work.now, 1));
  if (visit.consultationTypeId !== typeId) throw new Problem('different_type');
  return tiedTo(visit, work.now, before);
}

/** Asking again for the same search renews that watch. */
export async function createWatch(work, { before, ...search }) {
  const { database, transaction, now, patient } = work;
  if (before && before <= now) refuseFields([['before', 'Must be in the future']]);
  const terms = {
    ...(await requireCatalogued(work, search)),
    ...(await lifeOf(work, search, before)),
    createdAt: now,
  };

  const live = await database.Watch.findAll({
    where: { patientId: patient.id, ...liveAt(now) },
    transaction,
  });
  const same = live.find((watch) =>
    Object.keys(search).every((field) => String(watch[field]) === String(search[field])),
  );
  if (!same && live.length >= MAX_WATCHES) throw new Problem('too_many_watches');

  const watch = same ?? database.Watch.build({ ...search, patientId: patient.id });
  await watch
    .set({ ...terms, endsAt: earlierOf(terms.before, terms.endsAt) })
    .save({ transaction });
  await startWatching(work, [watch]);
  return (await listWatches(work, { id: watch.id })).items[0];
}

/** From now on, the patient's watches of this type that match `where` look for an earlier slot. */
export async function narrowWatches(work, visit, where) {
  const { database, transaction, now } = work;
  const watches = await database.Watch.findAll({
    where: {
      ...where,
      patientId: visit.patientId,
      typeId: visit.consultationTypeId,
      ...liveAt(now),
    },
    transaction,
  });
  if (watches.length === 0) return;

  for (const watch of watches) await watch.update(tiedTo(visit, watch.createdAt), { transaction });
  await startWatching(work, watches);
}
