import { audit } from './audit.js';
import { SAY_WHAT_IS_MISSING } from './fields.js';
import { refuseFields } from './problem.js';
import { readBody } from './readBody.js';

const REQUEST_PARTS = ['params', 'query', 'headers', 'body'];

function validate(schema, request, part) {
  const { data, error } = schema.safeParse(request[part] ?? {}, SAY_WHAT_IS_MISSING);
  if (error) {
    refuseFields(
      error.issues.map(({ path, message }) => [path.join('.') || part, message]),
      error.issues.some((issue) => issue.params?.tooLarge) ? 'too_large' : 'invalid',
    );
  }
  return data;
}

async function handleAndAudit(route, input, context) {
  try {
    const answer = await route.handle(input, context);
    audit(context.logger, route, input, { answer });
    return answer;
  } catch (error) {
    audit(context.logger, route, input, { refusal: error.status ?? 500 });
    throw error;
  }
}

/**
 * A route is `{method, path, access, summary, handle}`, with a schema for each part of the request
 * that it reads. `answer` is the schema of what `handle` returns: without one the status is 204.
 * `errors` lists its own codes for the OpenAPI document. A route that answers anything else has its
 * own `send(response, answer)`, and names the media types that it `produces`. Each call is logged,
 * unless the route `isImpersonal`.
 */
export function mountRoutes(app, routes, guards, context) {
  for (const route of routes) {
    const { admit, bodyLimit } = guards[route.access];
    const parts = REQUEST_PARTS.filter((part) => route[part]);

    // The caller is checked before a byte of the body is read.
    async function guard(request, response, next) {
      response.locals.caller = await admit(request);
      next();
    }

    async function respond(request, response) {
      const input = { ...response.locals.caller };
      for (const part of parts) input[part] = validate(route[part], request, part);

      const answer = await handleAndAudit(route, input, context);
      if (route.send) await route.send(response, answer);
      else if (route.answer) response.status(route.status ?? 200).json(answer);
      else response.status(204).end();
    }

    app[route.method](route.path, guard, readBody(route, bodyLimit), respond);
  }
}
