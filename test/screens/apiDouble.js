import { ERRORS } from '@arnika/rules/errors';
import { AxiosError } from 'axios';

const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/**
 * An in-memory server for screen tests, as an axios adapter. It returns what was prepared under a
 * call such as "GET /home", or a chosen fault, and knows none of the rules.
 */
export function createApiDouble(prepared) {
  const answers = { ...prepared };
  const faults = {};
  const requests = [];

  async function adapter(request) {
    const call = `${request.method.toUpperCase()} ${request.url}`;
    requests.push({
      call,
      headers: request.headers,
      body: request.data && JSON.parse(request.data),
    });

    const { code = call in answers ? null : 'not_found', delay } = faults[call] ?? {};
    if (delay) await pause(Math.min(delay, request.timeout));
    if (delay >= request.timeout)
      throw new AxiosError('Timed out', AxiosError.ECONNABORTED, request);
    if (code) {
      const response = { status: ERRORS[code][0], data: { code } };
      throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, request, null, response);
    }
    const answer = answers[call];
    return {
      status: 200,
      headers: {},
      data: await (typeof answer === 'function' ? answer(request) : answer),
    };
  }

  return {
    adapter,
    answer: (call, body) => Object.assign(answers, { [call]: body }),
    /** `code` is one of the API's, such as unauthenticated (401), slot_unavailable (409) or internal (500). */
    fail: (call, code) => Object.assign(faults, { [call]: { code } }),
    delay: (call, delay) => Object.assign(faults, { [call]: { delay } }),
    recover: (call) => delete faults[call],
    received: (call) => requests.filter((request) => request.call === call),
  };
}
