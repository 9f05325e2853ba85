import { act, render, screen } from '@testing-library/react-native';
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
const still = () => screen.UNSAFE_queryByType(Picture)?.props.drawing;
const startPlayer = () => act(() => player().onStart());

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
