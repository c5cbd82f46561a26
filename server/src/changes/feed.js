import { Op } from 'sequelize';
import { statement } from '../database/statement.js';

const RECORD = statement(`
  INSERT INTO changes (type, target_id, patient_id, at, data)
  VALUES ($type, $targetId, $patientId, $now, $data)`);

/** Tells the clinic's systems of a change. `record` is the changed record as the API shows it. */
export const recordChange = ({ database, transaction, now, patient }, type, record) =>
  database.run(
    RECORD,
    { type, targetId: record.id, patientId: patient.id, now, data: record },
    transaction,
  );

const TAKE_TURN = statement("SELECT pg_advisory_xact_lock(hashtext('changes'))");

const GIVE_POSITIONS = statement(`
  UPDATE changes SET position = next.position
  FROM (
    SELECT id, row_number() OVER (ORDER BY written)
      + (SELECT coalesce(max(position), 0) FROM changes) AS position
    FROM changes WHERE position IS NULL ORDER BY written LIMIT 1000
  ) next
  WHERE changes.id = next.id`);

/**
 * Writers commit in any order, so a number given while writing could appear behind a reader's
 * cursor. Readers number what is committed, one at a time, and so writers never wait.
 */
export const readChanges = (database, { cursor, limit }) =>
  database.transact(async (transaction) => {
    await database.run(TAKE_TURN, {}, transaction);
    await database.run(GIVE_POSITIONS, {}, transaction);
    return database.Change.findAll({
      where: { position: { [Op.gt]: cursor } },
      order: ['position'],
      limit,
      transaction,
    });
  });
