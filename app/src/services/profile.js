import { client } from './client';
import { kept } from './queries';

export const profileQuery = kept({ queryKey: ['profile'], queryFn: () => client.get('/profile') });

export const saveContact = (edits) => client.patch('/profile', edits);

export const latestDeletionQuery = kept({
  queryKey: ['deletion request'],
  queryFn: () => client.get('/deletion-requests').then(({ items: [latest = null] }) => latest),
});

export const requestDeletion = () => client.post('/deletion-requests');
