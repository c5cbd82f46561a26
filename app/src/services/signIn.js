import { client } from './client';

const ANONYMOUS = { isAnonymous: true };

export const requestSession = (credentials) => client.post('/auth/login', credentials, ANONYMOUS);

export const renewSession = (refreshToken, signal) =>
  client.post('/auth/refresh', { refreshToken }, { ...ANONYMOUS, signal });

/** Ends a session on the server. One that was unlocked with no signal has no access token yet. */
export async function endSession({ accessToken, refreshToken }) {
  const token = accessToken ?? (await renewSession(refreshToken)).accessToken;
  await client.post(
    '/auth/logout',
    {},
    { ...ANONYMOUS, headers: { Authorization: `Bearer ${token}` } },
  );
}
