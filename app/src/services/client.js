import { SECOND } from '@arnika/rules/time';
import axios from 'axios';

export const REQUEST_TIMEOUT = 15 * SECOND;

/** A failed request. It has the fields of the server's problem, `code` among them, if one came. */
export class RequestError extends Error {
  constructor(problem) {
    super(problem.code);
    Object.assign(this, problem);
  }
}

/** Resolves with the answer's body. A request with `isAnonymous` is made outside the session. */
export const client = axios.create({ timeout: REQUEST_TIMEOUT, allowAbsoluteUrls: false });

let link;

/** `session` is `{credential, onSilence, onUnauthenticated}`. */
export function connectClient(server, session) {
  Object.assign(client.defaults, server);
  link = session;
}

client.interceptors.request.use(async (request) => {
  if (request.isAnonymous) return request;

  // Taken before the wait, so that a request never outlives the session that made it.
  const ending = link.credential.ending();
  request.signal = request.signal ? AbortSignal.any([request.signal, ending]) : ending;
  request.headers.Authorization = `Bearer ${await link.credential.accessToken()}`;
  return request;
});

client.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (error instanceof RequestError) throw error;
    if (axios.isCancel(error)) throw new RequestError({ code: 'abandoned' });
    if (!error.response) {
      if (!error.config?.isProbe) link.onSilence();
      throw new RequestError({ code: 'no_answer' });
    }

    const { status, data } = error.response;
    if (status === 401 && !error.config.isAnonymous) link.onUnauthenticated();
    throw new RequestError({ ...(data?.code && data), status });
  },
);

export const itemsOf = ({ items }) => items;

export async function fetchWholeList(path, params) {
  const { items, nextCursor: cursor } = await client.get(path, {
    params: { ...params, limit: 200 },
  });
  return cursor ? [...items, ...(await fetchWholeList(path, { ...params, cursor }))] : items;
}
