import { after, DAY, MINUTE, SECOND } from '@arnika/rules/time';
import { Op } from 'sequelize';
import { statement } from '../database/statement.js';
import { withOpenPatientLocked } from '../profile/withPatientLocked.js';
import { familyOf, hashOf, newRefreshToken, newSecret } from './tokens.js';

const ACCESS_LIFETIME = 15 * MINUTE;
const REFRESH_LIFETIME = 90 * DAY;
// Each lost reply leaves a successor behind, and any one of them may be the one that arrived.
const MAX_SUCCESSORS = 10;

const ACCESS_BY_HASH = statement(`
  SELECT session_id AS "sessionId", patient_id AS "patientId", expires_at AS "expiresAt"
  FROM access_tokens WHERE hash = $hash`);

export const findAccess = async (database, accessToken) =>
  (await database.run(ACCESS_BY_HASH, { hash: hashOf(accessToken) }))[0];

export const findSession = (database, refreshToken, now) =>
  database.Session.findOne({
    where: { familyHash: hashOf(familyOf(refreshToken)), expiresAt: { [Op.gt]: now } },
    include: 'patient',
  });

export const endSessions = (database, where, transaction) =>
  database.Session.destroy({ where, transaction });

async function issueAccess(database, { id: sessionId, patientId }, now, transaction) {
  const accessToken = newSecret();
  await database.AccessToken.create(
    { hash: hashOf(accessToken), sessionId, patientId, expiresAt: after(now, ACCESS_LIFETIME) },
    { transaction },
  );
  return { accessToken, expiresIn: ACCESS_LIFETIME / SECOND };
}

export const openSession = (context, patientId, now) =>
  withOpenPatientLocked(context, patientId, async ({ database, transaction }) => {
    const family = newSecret();
    const refreshToken = newRefreshToken(family);
    const session = await database.Session.create(
      {
        patientId,
        familyHash: hashOf(family),
        successorHashes: [hashOf(refreshToken)],
        signedInAt: now,
        portalCheckedAt: now,
        expiresAt: after(now, REFRESH_LIFETIME),
      },
      { transaction },
    );
    return { ...(await issueAccess(database, session, now, transaction)), refreshToken };
  });

/**
 * Trades a refresh token for new tokens. A token works until one of its successors is used.
 * After that only a copy could present it, so the session ends and the answer is null.
 */
export const rotateSession = (database, { sessionId, usedToken, portalCheckedAt, now }) =>
  database.transact(async (transaction) => {
    const session = await database.Session.findByPk(sessionId, { lock: true, transaction });
    if (!session) return null;

    const usedHash = hashOf(usedToken);
    const isRepeat = session.usedHash === usedHash;
    if (!isRepeat && !session.successorHashes.includes(usedHash)) {
      await session.destroy({ transaction });
      return null;
    }

    const refreshToken = newRefreshToken(familyOf(usedToken));
    const siblings = isRepeat ? session.successorHashes : [];
    await session.update(
      {
        usedHash,
        successorHashes: [...siblings, hashOf(refreshToken)].slice(-MAX_SUCCESSORS),
        portalCheckedAt,
        expiresAt: after(now, REFRESH_LIFETIME),
      },
      { transaction },
    );
    await database.AccessToken.destroy({
      where: { sessionId, expiresAt: { [Op.lte]: now } },
      transaction,
    });
    return { ...(await issueAccess(database, session, now, transaction)), refreshToken };
  });
