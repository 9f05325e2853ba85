import { render } from '@testing-library/react-native';
import { fakeRive, RNRiveErrorType } from '../../test/phone/fakes/rive';

jest.mock('rive-react-native', () => require('../../test/phone/fakes/rive'));

// Metro turns each asset into a number.
const assets = { spark: 1, flame: 2, blaze: 3, bonfire: 4, beacon: 5, goldenTomato: 6 };
for (const [name, asset] of Object.entries(assets)) {
  jest.doMock(`../../assets/animations/${name}.riv`, () => asset);
}
const { AnimationPlayer } = require('./AnimationPlayer');

function play(props = {}) {
  const events = { onStart: jest.fn(), onEnd: jest.fn(), onFailure: jest.fn() };
  render(<AnimationPlayer name="blaze" opening="ignite" size={80} {...events} {...props} />);
  return events;
}

test.each(Object.entries(assets))('plays %s from its bundled file', (name, source) => {
  play({ name, opening: 'stir' });
  expect(fakeRive.views()).toMatchObject([
    { source, stateMachineName: 'stir', style: { width: 80, height: 80 } },
  ]);
});

test('mounts no native view while there is nothing to play', () => {
  play({ opening: null });
  expect(fakeRive.views()).toEqual([]);
});

test('reports its start only once frames have been drawn', () => {
  const { onStart } = play();
  expect(onStart).not.toHaveBeenCalled();
  fakeRive.drawFrames();
  expect(onStart).toHaveBeenCalledTimes(1);
});

test('reports its end only once it has settled', () => {
  const { onEnd } = play();
  fakeRive.enter('ignite', 'loop', 'loop', 'settle');
  expect(onEnd).not.toHaveBeenCalled();
  fakeRive.enter('rest');
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('plays on after the complaint about data binding', () => {
  const { onFailure } = play();
  fakeRive.fail(RNRiveErrorType.DataBindingError);
  expect(onFailure).not.toHaveBeenCalled();
});

test.each([RNRiveErrorType.FileNotFound, RNRiveErrorType.MalformedFile])('fails on %s', type => {
  const { onFailure } = play();
  fakeRive.fail(type);
  expect(onFailure).toHaveBeenCalledTimes(1);
});
