import { z } from 'zod';
import { named } from '../http/answers.js';
import { text } from '../http/fields.js';
import { patientShape } from '../profile/shapes.js';
import { endSessions } from './sessions.js';
import { renew, signIn } from './signIn.js';

const sessionShape = named('Session', {
  accessToken: z.string(),
  expiresIn: z.int().describe('Seconds for which the access token works'),
  refreshToken: z.string(),
  patient: patientShape,
});

export const signInRoutes = [
  {
    method: 'post',
    path: '/auth/login',
    access: 'anyone',
    summary: "Sign in with the web portal's login and password",
    body: z.object({ login: text(254), password: z.string().min(1).max(1024) }),
    answer: sessionShape,
    errors: ['bad_credentials', 'locked', 'no_patient', 'rate_limited'],
    handle: ({ body }, context) => signIn(context, body),
  },
  {
    method: 'post',
    path: '/auth/refresh',
    access: 'anyone',
    summary: 'Trade the refresh token for new tokens',
    body: z.object({ refreshToken: z.string().min(1) }),
    answer: sessionShape,
    errors: ['unauthenticated'],
    handle: ({ body }, context) => renew(context, body.refreshToken),
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'tokenHolder',
    summary: 'End the session, with all its tokens',
    handle: ({ sessionId }, { database }) => endSessions(database, { id: sessionId }),
  },
];
