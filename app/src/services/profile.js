import { client } from './client';
import { kept } from './queries';

export const profileQuery = kept({ queryKey: ['profile'], queryFn: () => client.get('/profile') });
