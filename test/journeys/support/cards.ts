import sharp from 'sharp';
import { expect } from './app';

export const savedImage = async app => (await app.download('card-save')).bytes;

export const cardSays = (app, text: RegExp) =>
  expect(app.el('card-preview')).toHaveAttribute('aria-label', text);

export const photoOf = (background: string, width = 1200, height = 1600, noise?) =>
  sharp({ create: { width, height, channels: 3, background, noise } }).jpeg();

export async function saveName(app, name: string) {
  await app.el('name-input').fill(name);
  await app.el('name-input').press('Enter');
  await app.shows({ 'profile-save': /Saved/ });
}
