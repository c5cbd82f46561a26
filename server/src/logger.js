import { pino } from 'pino';

// Database and mail errors quote patients' data in `message`, `sql` and `parameters`.
const withoutData = (error) => ({
  type: error.name,
  code: error.code ?? error.original?.code,
  constraint: error.constraint ?? error.original?.constraint,
  at: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  cause: error.cause instanceof Error ? withoutData(error.cause) : undefined,
});

export const createLogger = ({ level = 'info', destination } = {}) =>
  pino({ level, serializers: { error: withoutData } }, destination);
