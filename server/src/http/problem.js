import { ERRORS } from '@arnika/rules/errors';
import { isOutage } from '../database/faults.js';
import { MOST_FIELDS_NAMED } from './fields.js';

/** A refusal with a known code. `extras` join the RFC 9457 body. */
export class Problem extends Error {
  constructor(code, { cause, ...extras } = {}) {
    const [status, title] = ERRORS[code];
    super(title, { cause });
    Object.assign(this, { code, status, extras });
  }

  toJSON() {
    return { title: this.message, status: this.status, code: this.code, ...this.extras };
  }
}

/** Throws if there are complaints, each a pair of a field's path and the reason. */
export function refuseFields(complaints, code = 'invalid') {
  if (complaints.length === 0) return;
  throw new Problem(code, { fields: Object.fromEntries(complaints.slice(0, MOST_FIELDS_NAMED)) });
}

export function orNotFound(record) {
  if (!record) throw new Problem('not_found');
  return record;
}

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error.status === 413) {
    return new Problem('too_large', { detail: `The body may have ${error.limit} bytes` });
  }
  // Express and its body parser give what they cannot read a 4xx status.
  if (error.status < 500) {
    const part = error instanceof URIError ? 'path' : 'body';
    return new Problem('invalid', { fields: { [part]: `Could not be read: ${error.message}` } });
  }
  return new Problem(isOutage(error) ? 'unavailable' : 'internal');
}

export const answerWithProblem = (logger) => (error, request, response, next) => {
  const problem = toProblem(error);
  if (problem.status >= 500) {
    logger.error({ error, method: request.method, route: request.route?.path }, 'Request failed');
  }
  if (response.headersSent) return next(problem);

  if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (problem.extras.retryAfter) response.set('Retry-After', problem.extras.retryAfter);
  response.status(problem.status).type('application/problem+json').json(problem);
};
