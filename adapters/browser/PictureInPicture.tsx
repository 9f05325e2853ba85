import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { FloatingWindowProps, WindowSize } from '../../src/services/FloatingWindow';
import { pageStyles } from './pageStyles';

declare const documentPictureInPicture: { requestWindow(size: WindowSize): Promise<Window> };

const MAIN_KEYS = [' ', 'Enter'];
/** react-native-web follows a press only in the document that loaded it. */
const PRESSED_STYLE = 'button:active { opacity: 0.7 }';

/** The window starts blank: it inherits no styles or fonts. */
async function openWindow(size: WindowSize): Promise<Window> {
  const styles = await pageStyles();
  const floating = await documentPictureInPicture.requestWindow(size);
  const page = floating.document;
  page.documentElement.lang = document.documentElement.lang;
  page.head.appendChild(page.createElement('style')).append(styles, PRESSED_STYLE);
  return floating;
}

export function PictureInPicture(props: FloatingWindowProps): ReactNode {
  const [frame, setFrame] = useState<WindowSize & { body: HTMLElement }>();
  const open = useEffectEvent(() => openWindow(props.openingSize));
  const onClose = useEffectEvent(props.onClose);
  const onRefused = useEffectEvent(props.onRefused);
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!MAIN_KEYS.includes(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) props.onMainKey();
  });

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    function follow(floating: Window): Window {
      const { body } = floating.document;
      const measure = (): void =>
        setFrame({ body, width: floating.innerWidth, height: floating.innerHeight });
      floating.addEventListener('resize', measure, options);
      floating.addEventListener('keydown', event => onKeyDown(event), options);
      floating.addEventListener('pagehide', () => onClose(), options);
      measure();
      return floating;
    }
    const opening = open().then(follow, () => onRefused());
    return () => {
      listening.abort();
      void opening.then(floating => floating?.close());
    };
  }, []);

  return frame && createPortal(props.children(frame), frame.body);
}
