/** @jest-environment jsdom */
import { createContext, createElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { useSpaceKey } from './useSpaceKey.web';

const mockInView = createContext(false);
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => require('react').useContext(mockInView),
}));

const answers = [];
const root = createRoot(document.createElement('div'));

function Screen({ name }) {
  useSpaceKey(() => answers.push(name));
}

function show(inView) {
  const screens = ['timer', 'session'].map(name =>
    createElement(
      mockInView,
      { key: name, value: name === inView },
      createElement(Screen, { name }),
    ),
  );
  flushSync(() => root.render(screens));
}

const press = key =>
  document.activeElement.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));

afterEach(() => {
  show('neither');
  answers.length = 0;
  document.body.innerHTML = '';
});

test('only the screen in view answers', () => {
  for (const inView of ['session', 'neither', 'timer']) {
    show(inView);
    press(' ');
  }
  expect(answers).toEqual(['session', 'timer']);
});

test.each([
  ['in a field', '<input>', []],
  ['under a dialog', '<div aria-modal="true"></div>', []],
  ['on a choice that was reached with Tab', '<div role="radio" tabindex="0"></div>', ['Tab']],
])('none answers %s', (_, html, keysBefore) => {
  show('timer');
  document.body.innerHTML = html;
  keysBefore.forEach(press);
  document.body.firstChild.focus();
  press(' ');
  expect(answers).toEqual([]);
});
