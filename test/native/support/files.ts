import plist from '@expo/plist';
import { DOMParser } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export type Platform = 'android' | 'ios';

export const root = resolve(__dirname, '../../..');

export const fromRoot = (path: string): string => resolve(root, path);

export const readText = (path: string): string => readFileSync(fromRoot(path), 'utf8');

/** Kotlin, Swift, Gradle or Ruby without comments, so that a commented-out line does not count. */
export const readCode = (path: string): string =>
  readText(path).replace(/^\s*(\/\*[\s\S]*?\*\/|(\/\/|# ).*$)/gm, '');

export const readPlist = <Shape>(path: string): Shape => plist.parse(readText(path));

export function filesUnder(folder: string, pattern: RegExp): string[] {
  return readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' })
    .map(path => join(folder, path).replaceAll('\\', '/'))
    .filter(path => pattern.test(path));
}

export function parseXml(text: string): Document {
  const errorHandler = (_level: string, message: string): never => {
    throw new Error(message);
  };
  return new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
}

export const readXml = (path: string): Document => parseXml(readText(path));

export const elements = (parent: Document | Element, tag: string): Element[] =>
  Array.from(parent.getElementsByTagName(tag));

export const attributes = (element: Element): Record<string, string> =>
  Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value]));
