import express from 'express';
import helmet from 'helmet';
import { jobs, routes } from './features.js';
import { createGuards } from './http/guards.js';
import { mountRoutes } from './http/mountRoutes.js';
import { openApiRoute } from './http/openApi.js';
import { answerWithProblem, Problem } from './http/problem.js';
import { createSweep } from './jobs/sweep.js';
import { createSignInThrottle } from './sign-in/throttle.js';

/**
 * Builds the server from what it is handed: `{database, portal, mailer, clock, logger, settings}`.
 * Every route and job gets these as its `context`. Nothing listens or sweeps until the caller says so.
 */
export function createServer(parts) {
  const context = { ...parts, signInThrottle: createSignInThrottle(parts.database) };

  const app = express();
  app.set('etag', false);
  app.use(helmet(), (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  mountRoutes(app, [...routes, openApiRoute(routes)], createGuards(context), context);
  app.use(() => {
    throw new Problem('not_found');
  });
  app.use(answerWithProblem(context.logger));

  return { app, sweep: createSweep(jobs, context) };
}
