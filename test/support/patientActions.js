import { createApiClient, ok } from './apiClient.js';

/** A signed-in patient's calls. Tests move the clock, so an expired token is renewed on the way. */
export function actingAs(url, firstTokens) {
  const tokens = { ...firstTokens };

  const call =
    (method) =>
    async (...request) => {
      const send = () => createApiClient(url, tokens.accessToken)[method](...request);
      const answer = await send();
      if (answer.status !== 401) return answer;

      const renewal = await createApiClient(url).post('/auth/refresh', tokens);
      if (renewal.ok) Object.assign(tokens, renewal.body);
      return send();
    };
  const [get, post, patch] = ['get', 'post', 'patch'].map(call);

  return {
    tokens,
    get,
    post,
    patch,
    delete: call('delete'),
    list: async (path, query) => (await ok(get(path, query))).items,
    /** The titles of their notifications, in the order of the alphabet. */
    news: async () => (await ok(get('/notifications'))).items.map(({ title }) => title).sort(),
    earliest: async (search) => (await ok(get('/slots/earliest', search))).slot,
    hold: (slot, body) => post(`/slots/${slot.id}/hold`, body),
    book: (slot, body, headers) =>
      post('/appointments', { slotId: slot.id, payAtVisit: true, ...body }, headers),
    move: (visit, slot, body) => patch(`/appointments/${visit.id}`, { slotId: slot.id, ...body }),
    cancel: (visit) => post(`/appointments/${visit.id}/cancel`, { reason: 'I feel better' }),
    startPayment: (visit) => post(`/appointments/${visit.id}/payments`),
    reread: (visit) => ok(get(`/appointments/${visit.id}`)),
  };
}
