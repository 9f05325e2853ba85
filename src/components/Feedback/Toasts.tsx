import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useAppState } from '../../contexts/StoreContext';
import { deferred } from '../Navigation/deferred';
import type { ToastMessage } from './ToastLayer';

const ToastLayer = deferred(
  async () => (await import('./ToastLayer')).ToastLayer,
  // A toast whose code cannot be fetched is no reason to stop the app.
  () => null,
);

const useLatestToast = create<ToastMessage | null>(() => null);

export function showToast(
  type: ToastMessage['type'],
  text: string,
  { detail }: Pick<ToastMessage, 'detail'> = {},
): void {
  useLatestToast.setState({ type, text, detail }, true);
}

/** Draws toasts, and raises one for each notice from the store. */
export function Toasts(): ReactElement | null {
  const { t } = useTranslation();
  const notice = useAppState(state => state.notice);
  const message = useLatestToast();

  useEffect(() => {
    if (!notice) return;
    const { kind } = notice;
    showToast('warning', t(`notices.${kind}.text`), { detail: t(`notices.${kind}.detail`) });
  }, [notice, t]);

  // On Android the screens can be mounted again in the same process.
  useEffect(() => () => useLatestToast.setState(null, true), []);

  return message && <ToastLayer message={message} />;
}
