import { useEffect, useEffectEvent } from 'react';

const USES_SPACE_ITSELF = 'button, input, [role=button], [role=switch], [role=dialog]';

export function useSpaceKey(onPress: () => void): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTaken = event.target instanceof Element && event.target.closest(USES_SPACE_ITSELF);
    if (event.key !== ' ' || event.repeat || isTaken) return;
    event.preventDefault();
    onPress();
  });

  useEffect(() => {
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, []);
}
