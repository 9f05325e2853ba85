import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { svgDocument } from './svg';

const root = resolve(__dirname, '../..');

export async function write(path: string, content: string | Buffer): Promise<void> {
  const file = resolve(root, path);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}

export function render(markup: string, pixels: number): Sharp {
  return sharp(Buffer.from(svgDocument(markup, pixels)));
}

export async function writePng(path: string, image: Sharp): Promise<void> {
  await write(path, await image.png({ compressionLevel: 9 }).toBuffer());
}
