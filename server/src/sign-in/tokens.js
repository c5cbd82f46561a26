import { createHash, randomBytes } from 'node:crypto';

export const hashOf = (secret) => createHash('sha256').update(secret).digest('base64url');

export const newSecret = () => randomBytes(32).toString('base64url');

// A session's refresh tokens share their first half, so a stale one still names the session to end.
export const newRefreshToken = (family) => `${family}.${newSecret()}`;

export const familyOf = (refreshToken) => refreshToken.split('.')[0];
