import { fireEvent, render, screen } from '@testing-library/react-native';
import { useAppState } from '../../contexts/StoreContext';
import { journeyPlace } from '../../rules/journey/journey';
import { RoutesSheet } from './RoutesSheet';

jest.mock('../../contexts/StoreContext');
jest.mock('../Overlays/Sheet', () => ({ Sheet: ({ children }) => children }));

function open(distanceM, units) {
  const region = { zone: 'UTC', locale: 'en-GB', firstWeekday: 1 };
  const state = { region, data: { settings: { units }, progress: { level: 5 } } };
  useAppState.mockImplementation(select => select(state));
  const onShare = jest.fn();
  render(<RoutesSheet place={journeyPlace(distanceM)} onShare={onShare} />);
  return onShare;
}

test('only the finished routes can be shared', () => {
  const onShare = open(56_690, 'km');
  expect(screen.getByTestId('journey-standing')).toHaveTextContent('Route 4 of 12');
  expect(screen.getByTestId('route-present')).toHaveTextContent('Inca Trail24.1 of 43 km');
  expect(screen.getAllByRole('button')).toHaveLength(3);
  expect(screen.getAllByRole('img')).toHaveLength(8);
  fireEvent.press(screen.getByRole('button', { name: /Central Park Loop, 9.8\skm/ }));
  expect(onShare).toHaveBeenCalledWith(2);
});

test('the second lap is named, and the first lap can still be shared', () => {
  const onShare = open(10_125_500 + 3360, 'mi');
  expect(screen.getByTestId('journey-standing')).toHaveTextContent('Lap 2 · Route 2 of 12');
  fireEvent.press(screen.getByRole('button', { name: /Pacific Crest Trail, 2,653.3\smi/ }));
  expect(onShare).toHaveBeenCalledWith(12);
});
