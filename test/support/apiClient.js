import assert from 'node:assert/strict';
import { routes } from '@arnika/server/features';
import supertest from 'supertest';

const COMMON_CODES = ['invalid', 'unauthenticated', 'too_large', 'rate_limited', 'unavailable'];

function assertDocumented(method, path, { status, type, body }) {
  const route = routes.find(
    (candidate) =>
      candidate.method === method &&
      new RegExp(`^${candidate.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
  );
  if (!route || !type.endsWith('json')) return;

  if (status >= 400) {
    const documented = [...COMMON_CODES, ...(route.errors ?? [])];
    assert.ok(documented.includes(body.code), `${method} ${path} answered ${body.code}`);
  } else {
    assert.deepEqual(body, (status === 202 ? route.accepted : route.answer).parse(body));
  }
}

/** Calls the API over HTTP. An answer that departs from the OpenAPI document fails the test. */
export function createApiClient(url, token) {
  const call = (method) => async (path, data, headers) => {
    const request = supertest(url)[method](path);
    request.set({ ...(token && { Authorization: `Bearer ${token}` }), ...headers });
    const response = await (method === 'get' ? request.query(data) : request.send(data));
    assertDocumented(method, path.split('?')[0], response);
    return response;
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, call(method)]),
  );
}

/** The body of an answer that must have succeeded. */
export async function ok(answer) {
  const { status, body } = await answer;
  assert.ok(status < 300, `Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The body of an answer that must have been refused with `code`. */
export async function refused(answer, code) {
  const { status, type, body } = await answer;
  assert.equal(body.code, code, `Answered ${status}: ${JSON.stringify(body)}`);
  assert.deepEqual([status, type], [body.status, 'application/problem+json']);
  return body;
}

export const invalidFields = async (answer) =>
  Object.keys((await refused(answer, 'invalid')).fields);

export const idsOf = (records) => records.map(({ id }) => id);
