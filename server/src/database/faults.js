import { ConnectionError } from 'sequelize';

// Sequelize wraps the driver's error; prepared statements throw it bare.
const driverError = (error) => error.original ?? error;

/** A deadlock, or a unique value that a parallel call took first. A second try sees its outcome. */
export const isLostRace = (error) => ['40P01', '23505'].includes(driverError(error).code);

/** The database is unreachable (class 08), out of resources (53), or stopping or too slow (57). */
export function isOutage(error) {
  const { code = '', message } = driverError(error);
  return (
    error instanceof ConnectionError ||
    /^(08|53|57|ECONN|EPIPE)/.test(code) ||
    // pg gives a cut or silent connection no code.
    /^Connection terminated|^Query read timeout|is not queryable$/.test(message)
  );
}
