import { SECOND } from '@arnika/rules/time';
import { client } from './client';

/** Any answer counts, a failure too: a server that fails is not a phone with no signal. */
export const serverAnswers = () =>
  client.get('/health', { isAnonymous: true, isProbe: true, timeout: 5 * SECOND }).then(
    () => true,
    (error) => error.code !== 'no_answer',
  );
