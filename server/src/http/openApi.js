import { ERRORS } from '@arnika/rules/errors';
import { z } from 'zod';
import { createDocument } from 'zod-openapi';

const problemSchema = z
  .looseObject({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(ERRORS)),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Problem' });

const ACCESS = {
  anyone: { tag: 'Patient', security: [], errors: [] },
  tokenHolder: { tag: 'Patient', security: [{ accessToken: [] }], errors: ['unauthenticated'] },
  patient: {
    tag: 'Patient',
    security: [{ accessToken: [] }],
    errors: ['unauthenticated', 'rate_limited'],
  },
  clinic: { tag: 'Clinic', security: [{ clinicKey: [] }], errors: ['unauthenticated'] },
};

const errorCodesOf = (route) => [
  'invalid',
  'unavailable',
  ...(route.body ? ['too_large'] : []),
  ...ACCESS[route.access].errors,
  ...(route.errors ?? []),
];

function describeErrors(route) {
  const responses = {};
  for (const code of errorCodesOf(route)) {
    const [status, title] = ERRORS[code];
    responses[status] ??= {
      description: '',
      content: { 'application/problem+json': { schema: problemSchema } },
    };
    responses[status].description += `- \`${code}\`: ${title}\n`;
  }
  return responses;
}

const NOTHING = z.object({});

const asJson = (schema) => ({ content: { 'application/json': { schema } } });

function describeSuccess({ answer, accepted, produces, status = 200 }) {
  const description = 'Done';
  const later = accepted && { 202: { description: 'Done once this is paid', ...asJson(accepted) } };
  if (answer) return { [status]: { description, ...asJson(answer) }, ...later };
  if (!produces) return { 204: { description } };
  return { 200: { description, content: Object.fromEntries(produces.map((type) => [type, {}])) } };
}

function describeApi(routes, publicUrl) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] ??= {};
    paths[path][route.method] = {
      summary: route.summary,
      tags: [ACCESS[route.access].tag],
      security: ACCESS[route.access].security,
      requestParams: {
        path: route.params ?? NOTHING,
        query: route.query ?? NOTHING,
        header: route.headers ?? NOTHING,
      },
      requestBody: route.body && asJson(route.body),
      responses: { ...describeSuccess(route), ...describeErrors(route) },
    };
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Arnika', version: '1' },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { accessToken: bearer, clinicKey: bearer } },
    paths,
  });
}

export function openApiRoute(routes) {
  let document;
  return {
    method: 'get',
    path: '/openapi.json',
    access: 'anyone',
    answer: z.looseObject({}),
    handle: (input, { settings }) => (document ??= describeApi(routes, settings.publicUrl)),
  };
}
