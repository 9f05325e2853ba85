import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { flames } from '../../art/flames';
import { goldenTomato } from '../../art/goldenTomato';
import { unlit } from '../../art/unlit';
import { ServicesContext } from '../../contexts/ServicesContext';
import { useStillMotion } from '../../hooks/useStillMotion';
import { Flame } from './Flame';
import { GoldenTomato } from './GoldenTomato';
import { Picture } from './Picture';

jest.mock('../../hooks/useStillMotion', () => ({ useStillMotion: jest.fn() }));

const AnimationPlayer = jest.fn();
const wrapper = ({ children }) => (
  <ServicesContext value={{ AnimationPlayer }}>{children}</ServicesContext>
);

const blaze = props => <Flame tier="blaze" lit size={100} testID="flame" {...props} />;
const show = (props = {}) => render(blaze(props), { wrapper });
const change = props => screen.rerender(blaze(props));

const player = () => screen.UNSAFE_queryByType(AnimationPlayer)?.props;
const still = () => screen.UNSAFE_queryByType(Picture.type)?.props.drawing;
const startPlayer = () => act(() => player().onStart());
const touch = () =>
  fireEvent(screen.getByTestId('flame', { includeHiddenElements: true }), 'touchStart');

function playToTheEnd() {
  startPlayer();
  act(() => player().onEnd());
}

function moveAppTo(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AnimationPlayer.mockReturnValue(null);
  useStillMotion.mockReturnValue(false);
  AppState.currentState = 'active';
});

test('takes up its square and is hidden from screen readers', () => {
  show();
  expect(screen.queryByTestId('flame')).toBeNull();
  expect(screen.getByTestId('flame', { includeHiddenElements: true })).toHaveStyle({
    width: 100,
    height: 100,
  });
});

test('mounted lit, it shows the lit still until the flicker has started', () => {
  show();
  expect(player()).toMatchObject({ name: 'blaze', opening: 'stir' });
  expect(still()).toBe(flames.blaze);
  startPlayer();
  expect(still()).toBeUndefined();
});

test('turns grey and stops when it goes out', () => {
  show();
  startPlayer();
  change({ lit: false });
  expect(player().opening).toBeNull();
  expect(still()).toEqual(unlit(flames.blaze));
});

describe('lit while it is watched', () => {
  beforeEach(() => {
    show({ lit: false, tier: 'flame' });
    change({ lit: true });
  });

  test('ignites from grey, in the tier that it has just reached', () => {
    expect(still()).toEqual(unlit(flames.blaze));
    startPlayer();
    act(() => jest.advanceTimersByTime(5000));
    expect(player()).toMatchObject({ name: 'blaze', opening: 'ignite' });
  });

  test('does not stay grey for a slow player', () => {
    act(() => jest.advanceTimersByTime(1000));
    expect(still()).toBe(flames.blaze);
    expect(player().opening).toBe('stir');
  });

  test('falls back to the lit still if the player fails', () => {
    act(() => player().onFailure());
    expect(player()).toBeUndefined();
    expect(still()).toBe(flames.blaze);
  });

  test.each([{ visible: false }, { tier: 'bonfire' }])('does not ignite again after %p', props => {
    startPlayer();
    change(props);
    change({});
    expect(player().opening).toBe('stir');
  });
});

describe('once it has played', () => {
  beforeEach(() => {
    show({ lit: false });
    change({ lit: true });
    playToTheEnd();
  });

  test('rests as the lit still, with no player, however often it is rendered', () => {
    change({ size: 120 });
    act(() => jest.advanceTimersByTime(60_000));
    expect(player()).toBeUndefined();
    expect(still()).toBe(flames.blaze);
  });

  test.each([
    ['is touched', touch],
    ['gets a new replay key', () => change({ replayKey: 1 })],
    ['reaches a new tier', () => change({ tier: 'bonfire' })],
    ['comes back into view', () => [false, true].forEach(visible => change({ visible }))],
    ['comes back from the background', () => ['background', 'active'].forEach(moveAppTo)],
  ])('plays once more, without igniting, when it %s', (_cause, wake) => {
    wake();
    expect(player().opening).toBe('stir');
    playToTheEnd();
    expect(player()).toBeUndefined();
  });

  test('ignites again on the next day', () => {
    change({ lit: false });
    change({ lit: true });
    expect(player().opening).toBe('ignite');
  });
});

test('a touch does not make a playing flame jump back to its still', () => {
  show();
  startPlayer();
  touch();
  change({ replayKey: 1 });
  expect(still()).toBeUndefined();
});

test('the Golden Tomato rests too, until it is touched', () => {
  render(<GoldenTomato size={200} testID="flame" />, { wrapper });
  playToTheEnd();
  expect([player(), still()]).toEqual([undefined, goldenTomato]);
  touch();
  expect(player().opening).toBe('stir');
});

test('lit out of sight, it has no player, and comes back already burning', () => {
  show({ lit: false, visible: false });
  change({ visible: false });
  expect(player()).toBeUndefined();
  change({ visible: true });
  expect(player().opening).toBe('stir');
});

test('stops while the app is in the background', () => {
  show();
  startPlayer();
  moveAppTo('background');
  expect(player()).toBeUndefined();
  expect(still()).toBe(flames.blaze);
  moveAppTo('active');
  expect(player().opening).toBe('stir');
});

test('under reduced motion it lights at once, and never mounts a player', () => {
  useStillMotion.mockReturnValue(true);
  show({ lit: false });
  change({ lit: true });
  expect(still()).toBe(flames.blaze);
  expect(AnimationPlayer).not.toHaveBeenCalled();
});

test('brings the still back if the player throws while rendering', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  show();
  startPlayer();
  AnimationPlayer.mockImplementation(() => {
    throw new Error('No native view');
  });
  change({ size: 120 });
  expect(still()).toBe(flames.blaze);
  consoleError.mockRestore();
});

test('the Golden Tomato falls back to its still in the same way', () => {
  render(<GoldenTomato size={200} />, { wrapper });
  expect(player()).toMatchObject({ name: 'goldenTomato', opening: 'stir', size: 200 });
  startPlayer();
  act(() => player().onFailure());
  expect(still()).toBe(goldenTomato);
});
