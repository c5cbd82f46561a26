import { TEST_LOGIN } from '../logins.js';

/** The demo patient has long since read whatever reached her before `cutoff`. */
export async function readOldNews(url, cutoff) {
  const signIn = await fetch(`${url}/auth/login`, {
    method: 'POST',
    body: JSON.stringify(TEST_LOGIN),
  });
  const headers = { Authorization: `Bearer ${(await signIn.json()).accessToken}` };

  for (const kind of ['results', 'notifications']) {
    const { items } = await (await fetch(`${url}/${kind}`, { headers })).json();
    const old = items.filter((item) => new Date(item.publishedAt ?? item.createdAt) < cutoff);
    for (const { id } of old) await fetch(`${url}/${kind}/${id}/read`, { method: 'POST', headers });
  }
}
