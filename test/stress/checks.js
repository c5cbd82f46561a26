import { moneyFaults } from '../support/ledger.js';

const pairsWhere = (condition) => `
  SELECT one.id FROM appointments one JOIN appointments other ON one.id < other.id
  WHERE one.status <> 'cancelled' AND other.status <> 'cancelled' AND (${condition})`;

const OVERLAP = 'one.start_at < other.end_at AND other.start_at < one.end_at';
const dayOf = (visit) => `(${visit}.start_at AT TIME ZONE 'Europe/Warsaw')::date`;

const FORBIDDEN_ROWS = {
  'booked twice': pairsWhere(`one.doctor_id = other.doctor_id AND ${OVERLAP}`),
  'over a limit': `
    ${pairsWhere(`one.patient_id = other.patient_id AND (${OVERLAP}
      OR one.consultation_type_id = other.consultation_type_id AND ${dayOf('one')} = ${dayOf('other')})`)}
    UNION SELECT patient_id FROM appointments WHERE status <> 'cancelled' GROUP BY 1 HAVING count(*) > 5`,
  'a visit without its slot': `
    SELECT id FROM appointments visit WHERE (status <> 'cancelled') <> EXISTS (
      SELECT FROM claims WHERE appointment_id = visit.id AND slot_id = visit.slot_id AND held_until IS NULL)`,
  'a free slot hidden': `
    SELECT id FROM slots slot WHERE covered AND NOT EXISTS (
      SELECT FROM claims WHERE doctor_id = slot.doctor_id AND during && tstzrange(start_at, end_at) AND held_until IS NULL)`,
};

async function feedGaps({ database, feed }) {
  const told = (id, type) =>
    feed.filter((change) => change.targetId === id && change.type.startsWith(type));
  const isTold = ({ id, status, slotId }) => {
    const last = told(id, 'appointment').at(-1)?.data;
    return (
      told(id, 'appointment.booked').length === 1 &&
      last.status === status &&
      last.slotId === slotId
    );
  };
  const charges = await database.Payment.findAll({
    where: { status: ['succeeded', 'refunded'] },
    include: 'refunds',
  });
  return [
    ...(await database.Appointment.findAll()).filter((visit) => !isTold(visit)),
    ...charges.filter(({ id, refunds }) => told(id, 'payment').length !== 1 + refunds.length),
  ];
}

/** What went wrong, as lists under the name of each broken promise. Empty if nothing did. */
export async function findBreaches(world) {
  const { database, acknowledged, servers, statuses } = world;
  const stored = new Set((await database.Appointment.findAll()).map(({ id }) => id));
  const breaches = {
    'a booking lost': [...acknowledged].filter((id) => !stored.has(id)),
    'money out of balance': await moneyFaults(world),
    'a gap in the feed': (await feedGaps(world)).map(({ id }) => id),
    'the surviving server exited': [servers[0].child.exitCode, servers[0].child.signalCode].filter(
      (end) => end !== null,
    ),
    'an undocumented answer': Object.keys(statuses).filter((outcome) =>
      outcome.startsWith('wrong'),
    ),
  };
  for (const [name, sql] of Object.entries(FORBIDDEN_ROWS))
    [breaches[name]] = await database.sequelize.query(sql);
  return Object.fromEntries(Object.entries(breaches).filter(([, found]) => found.length > 0));
}
