import { client } from './client';
import { kept } from './queries';

export const homeQuery = kept({ queryKey: ['home'], queryFn: () => client.get('/home') });
