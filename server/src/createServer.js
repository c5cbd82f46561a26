import express from 'express';
import helmet from 'helmet';
import { jobs, routes } from './features.js';
import { createGuards } from './http/guards.js';
import { createLimits } from './http/limits.js';
import { mountRoutes } from './http/mountRoutes.js';
import { openApiRoute } from './http/openApi.js';
import { answerWithProblem, Problem } from './http/problem.js';
import { createSweep } from './jobs/sweep.js';

/**
 * Builds the server from `{database, portal, processor, mailer, clock, logger, settings}`, of which
 * the processor is optional. Every route and job gets these as its `context`. Nothing listens or
 * sweeps until the caller says so.
 */
export function createServer(parts) {
  const context = { ...parts, limits: createLimits(parts) };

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
