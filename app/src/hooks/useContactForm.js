import { CONTACT_LENGTHS, tidyContactEdits } from '@arnika/rules/contact';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { profileQuery, saveContact } from '../services/profile';
import { toast } from '../utils/toast';
import { useAction } from './useAction';
import { useSession } from './useSession';
import { refreshVisits } from './useVisits';

const valuesOf = (patient) =>
  Object.fromEntries(Object.keys(CONTACT_LENGTHS).map((field) => [field, patient[field] ?? '']));

export function useSaveContact({ onSuccess, onError }) {
  const queryClient = useQueryClient();
  return useAction({
    mutationFn: saveContact,
    onError,
    onSuccess(patient) {
      queryClient.setQueryData(profileQuery.queryKey, patient);
      refreshVisits(queryClient);
      onSuccess(patient);
    },
  });
}

/** Sends only what was changed, after the checks that the server makes. A sync never overwrites typing. */
export function useContactForm(patient) {
  const stored = valuesOf(patient);
  const { control, handleSubmit, reset, setError, setValue, subscribe } = useForm({
    values: stored,
    resetOptions: { keepDirtyValues: true },
  });

  // The lock unmounts the form, so unsaved typing waits in the session.
  const { drafts } = useSession();
  useEffect(() => {
    for (const [field, value] of drafts.get('contact') ?? [])
      setValue(field, value, { shouldDirty: true });
    return subscribe({
      formState: { values: true, dirtyFields: true },
      callback: ({ values, dirtyFields }) =>
        drafts.set(
          'contact',
          Object.entries(values).filter(([field]) => dirtyFields[field]),
        ),
    });
  }, [drafts, setValue, subscribe]);

  const showComplaints = (complaints = {}) =>
    Object.entries(complaints).forEach(([field, message], index) =>
      setError(field, { message }, { shouldFocus: index === 0 }),
    );

  const save = useSaveContact({
    onError: ({ fields }) => showComplaints(fields),
    onSuccess(saved) {
      reset(valuesOf(saved), { keepDirtyValues: false });
      toast('Saved');
    },
  });

  const submit = handleSubmit((typed) => {
    const edits = Object.fromEntries(
      Object.entries(typed).filter(([field, value]) => value !== stored[field]),
    );
    const { complaints } = tidyContactEdits(edits, patient);
    return Object.keys(complaints).length > 0 ? showComplaints(complaints) : save.run(edits);
  });

  return { control, submit, save };
}
