import { useEffect, useEffectEvent } from 'react';
import type { BrowserBackProps } from './BrowserBack';
import { closeOnBack } from './browserBackStack';

/** Makes its screen or overlay a layer that Back and Escape close. */
export function BrowserBack({ onBack }: BrowserBackProps): null {
  const close = useEffectEvent(onBack);
  useEffect(() => closeOnBack(() => close()), []);
  return null;
}
