import { fetchWholeList } from './client';
import { kept } from './queries';

const fetchScope = (scope) => fetchWholeList('/prescriptions', { scope });

// In an entry of their own, so that the QR waits for no history to be decrypted.
export const toCollectQuery = kept({
  queryKey: ['prescriptions', 'to-collect'],
  queryFn: () => fetchScope('to_collect'),
});

export const pastPrescriptionsQuery = kept({
  queryKey: ['prescriptions', 'past'],
  async queryFn({ client: queryClient }) {
    const past = await fetchScope('past');
    // Even if the other request fails, a cancelled prescription must lose its QR.
    const pastIds = new Set(past.map(({ id }) => id));
    const toCollect = queryClient.getQueryData(toCollectQuery.queryKey);
    if (toCollect?.some(({ id }) => pastIds.has(id))) {
      queryClient.setQueryData(
        toCollectQuery.queryKey,
        toCollect.filter(({ id }) => !pastIds.has(id)),
      );
    }
    return past;
  },
});
