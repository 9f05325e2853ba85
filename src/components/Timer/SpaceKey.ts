import { useSpaceKey } from '../../hooks/useSpaceKey';

/** The hook renders its caller whenever the screen is covered, so a whole screen must not call it. */
export function SpaceKey({ onPress }: { onPress(): void }): null {
  useSpaceKey(onPress);
  return null;
}
