import { usePathname } from 'expo-router';
import omitBy from 'lodash/omitBy';
import { useEffect, useEffectEvent } from 'react';
import { changedFields } from '../../../api/changes';
import { useSession } from '../../../auth/session';

// In memory only: nothing of an account stays on the device once its session is over.
const drafts = new Map();

useSession.subscribe(({ ended }) => ended === 'signedOut' && drafts.clear());

const isSecret = (value, name) => /password/i.test(name);

/** If the session ends under a form, what was typed comes back when the same user opens that form again. */
export function useDraft(form) {
  const userId = useSession(({ user }) => user?.id);
  const { defaultValues = {} } = form.formState;
  const key = JSON.stringify([userId, usePathname(), Object.keys(defaultValues)]);

  const keep = useEffectEvent(() => {
    drafts.set(key, omitBy(changedFields(defaultValues, form.getValues()), isSecret));
  });
  const restore = useEffectEvent(() => {
    if (drafts.has(key)) form.reset({ ...form.getValues(), ...drafts.get(key) }, { keepDefaultValues: true });
    drafts.delete(key);
  });

  useEffect(() => {
    if (!userId) return undefined;
    restore();
    return useSession.subscribe(({ ended }) => ended === 'expired' && keep());
  }, [userId, key]);
}
