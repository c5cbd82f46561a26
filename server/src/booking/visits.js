import { ACTIVE_STATUSES, isActive, isChangeable } from '@arnika/rules/booking';
import { Op } from 'sequelize';
import { findPage } from '../http/paging.js';
import { orNotFound, Problem } from '../http/problem.js';
import { presentVisit } from './shapes.js';

// A visit is a plain object: an appointment's columns with its doctor, facility and type.
const WITH_DETAILS = {
  include: ['doctor', 'consultationType', { association: 'facility', include: 'city' }],
  raw: true,
  nest: true,
};

const upcomingAt = (now) => ({ status: ACTIVE_STATUSES, startAt: { [Op.gt]: now } });

export const findVisit = ({ database, transaction }, where) =>
  database.Appointment.findOne({ ...WITH_DETAILS, where, transaction });

export const findOwnVisit = async (work, patientId, id) =>
  orNotFound(await findVisit(work, { id, patientId }));

export const listVisits = (database, patientId, { scope, ...page }, now) =>
  findPage(database.Appointment, page, {
    ...WITH_DETAILS,
    where: { patientId, [scope === 'upcoming' ? Op.and : Op.not]: upcomingAt(now) },
    by: 'startAt',
    direction: scope === 'upcoming' ? 'ASC' : 'DESC',
    present: presentVisit,
  });

export async function updateVisit({ database, transaction, now }, visit, changes) {
  const values = { ...changes, updatedAt: now };
  await database.Appointment.update(values, { where: { id: visit.id }, transaction });
  return { ...visit, ...values };
}

/** What a visit copies from its slot. */
export function placedIn(slot) {
  const { id, state, ...copied } = slot;
  return { ...copied, slotId: id };
}

export function requireChangeable(visit, now, actor) {
  if (!isActive(visit)) throw new Problem('not_active');
  if (actor !== 'reception' && !isChangeable(visit.startAt, now)) throw new Problem('past_cutoff');
}
