// Every way out of a form asks before dropping what was typed.
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { i18n } from '../../../i18n';
import { confirm } from '../../../notices';
import { guardHistory, warnBeforeUnload } from '../../../platform/page';

export async function mayLeave(form) {
  if (!form.hasUnsavedChanges()) return true;
  const agreed = await confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('keepEditing'),
    danger: true,
  });
  if (agreed) form.giveUpChanges();
  return agreed;
}

/** The app's own Back, Android's back button and iOS's swipe. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (await mayLeave(form)) navigation.dispatch(data.action);
  });
}

/** A browser's reload, close, Back and Forward, which the router cannot stop. */
export function useBrowserGuard(form, enabled) {
  const isAtRisk = enabled && form.isDirty;
  const focused = useIsFocused();
  const shouldAsk = useEffectEvent(() => focused && form.hasUnsavedChanges());
  const ask = useEffectEvent(() => mayLeave(form));

  useEffect(() => (isAtRisk ? warnBeforeUnload() : undefined), [isAtRisk]);
  useEffect(() => (isAtRisk ? guardHistory(() => shouldAsk() && ask()) : undefined), [isAtRisk]);
}
