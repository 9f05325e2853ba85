/** @jest-environment jsdom */
import { createElement, Fragment } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { translationProof } from './pageTranslation.web';

jest.mock('react-native', () => ({ Text: 'span' }));

const bold = text => createElement('b', { key: 'bold' }, text);
const group = (...parts) => createElement(Fragment, { key: 'group' }, ...parts);

const TEXTS = [
  ['plain', 'plain'],
  [['+', 24], '+24'],
  [['Focus ', bold('25'), ' min'], 'Focus 25 min'],
  [[false, bold('26'), null], '26'],
  [[group('a', group(1, bold('b')), 'c'), 'd'], 'a1bcd'],
  [[group(null, group(2, bold('b')), 'e'), 'd'], '2bed'],
  [undefined, ''],
];

test('any text becomes any other after a translator has swapped its nodes', () => {
  const page = document.createElement('div');
  const root = createRoot(page);
  for (const [children, text] of TEXTS.flatMap(from => TEXTS.flatMap(to => [from, to]))) {
    flushSync(() => root.render(createElement('p', null, translationProof(children))));
    expect(page.textContent).toBe(text);
    for (const node of [...page.querySelectorAll(':not(font)')].flatMap(e => [...e.childNodes])) {
      const font = Object.assign(document.createElement('font'), { textContent: node.textContent });
      if (node.nodeType === Node.TEXT_NODE) node.replaceWith(font);
    }
  }
});
