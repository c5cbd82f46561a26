import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { fileNameOf } from '../session/savedFiles';
import { pdfNameOf } from '../utils/results';
import { useAction } from './useAction';
import { useSession } from './useSession';

const SAVED_FILES = ['saved files'];

function useBytesOf(result, attachment) {
  const { savedFiles, queryClient } = useSession();
  return (onProgress) =>
    savedFiles
      .bytesOf(result.id, attachment, onProgress)
      .finally(() => queryClient.invalidateQueries({ queryKey: SAVED_FILES }));
}

export function useImage(result, image) {
  const readBytes = useBytesOf(result, image);
  return useQuery({
    queryKey: ['image', image.id],
    // Held in memory, so that no plain copy of the picture is ever written.
    queryFn: async () => ({
      uri: `data:${image.contentType};base64,${fromByteArray(await readBytes())}`,
    }),
    staleTime: (query) => (query.state.data ? 'static' : 0),
    gcTime: 0,
  });
}

/** `run('open')` or `run('share')`. `progress` runs from 0 to 1 while the file is being fetched. */
export function usePdf(result, pdf) {
  const { device, store } = useSession();
  const readBytes = useBytesOf(result, pdf);
  const [progress, setProgress] = useState(null);

  const action = useAction({
    async mutationFn(verb) {
      const bytes = await readBytes(setProgress).finally(() => setProgress(null));
      if (store.getState().status === 'open')
        await device.viewer[verb]({ name: pdfNameOf(result, pdf), bytes });
    },
  });
  return { ...action, progress: action.isPending ? progress : null };
}

/** The result's attachments that are not on the phone yet. */
export function useUnsavedFiles(result) {
  const { data: names } = useQuery({
    queryKey: SAVED_FILES,
    queryFn: useSession().savedFiles.names,
  });
  return (
    names &&
    result.attachments.filter((attachment) => !names.includes(fileNameOf(result.id, attachment)))
  );
}
