import { clamp } from 'es-toolkit';
import type { Drawing } from '../drawing';
import { SCENE } from './marks';

/** A landscape's frame and how its scene sits in it, in points. */
export interface Stage {
  width: number;
  height: number;
  /** How far down from the top text may lie. */
  textDepth: number;
  /** Points per unit of the scene. */
  scale: number;
  /** Where the scene begins. Above it there is only sky. */
  top: number;
}

/** A drawing with the SVG transform that puts it on the stage. */
export interface Layer {
  drawing: Drawing;
  transform?: string;
}

/** Of the frame's width: its mirror image can fill one half, and any wider would crop a landmark. */
const NARROWEST = 0.5;
const WIDEST = 1.2;
/** Of the frame's height. */
const LEAST_SKY = 0.2;

/** The scene stands in the bottom right corner, as large as the room below the text allows. */
export function stageOf(width: number, height: number, textDepth: number): Stage {
  const full = width / SCENE.width;
  const room = height - Math.max(textDepth, LEAST_SKY * height);
  const scale = clamp(room / SCENE.height, NARROWEST * full, WIDEST * full);
  return { width, height, textDepth, scale, top: height - SCENE.height * scale };
}
