import { client, itemsOf } from './client';
import { kept } from './queries';

export const watchesQuery = kept({
  queryKey: ['watches'],
  queryFn: () => client.get('/slot-watches').then(itemsOf),
});

export const startWatch = (search) => client.post('/slot-watches', search);

// A watch that has ended by itself is as good as stopped.
export const stopWatch = (id) =>
  client.delete(`/slot-watches/${id}`, { validateStatus: (status) => [200, 404].includes(status) });
