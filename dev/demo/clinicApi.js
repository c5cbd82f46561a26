import { DEV_CLINIC_API_KEY } from '../logins.js';

const BATCH_SIZE = 10_000;

export function clinicApiAt(url) {
  /** A 409 or 422 means that the developer has used that slot or record since: theirs stands. */
  async function send(method, path, body) {
    const response = await fetch(`${url}/clinic/${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${DEV_CLINIC_API_KEY}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const answer = await response.json();
    if (response.ok || [409, 422].includes(response.status)) return answer;
    throw new Error(`The demo clinic's ${path} was refused: ${JSON.stringify(answer)}`);
  }

  async function publish(kind, items) {
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
      await send('PUT', kind, { items: items.slice(start, start + BATCH_SIZE) });
    }
  }

  return { send, publish };
}
