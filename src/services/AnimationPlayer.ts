import type { ComponentType } from 'react';

export interface AnimationProps {
  size: number;
}

export type AnimationPlayer = ComponentType<AnimationProps>;
