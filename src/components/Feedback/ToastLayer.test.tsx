import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ToastLayer } from './ToastLayer';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** The time passes after the toast is asked for, and before it is drawn. */
function Toasting({ message, passingMs }) {
  useEffect(() => void jest.advanceTimersByTime(passingMs), [passingMs]);
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <ToastLayer message={message} />
    </SafeAreaInsetsContext>
  );
}

test('a toast that comes just as the last one runs out has its full time', () => {
  jest.useFakeTimers();
  render(<Toasting message={{ type: 'success', text: 'First' }} passingMs={0} />);
  act(() => jest.advanceTimersByTime(2499));

  screen.rerender(<Toasting message={{ type: 'success', text: 'Second' }} passingMs={2} />);
  act(() => jest.advanceTimersByTime(2400));
  expect(screen.queryByText('Second')).not.toBeNull();

  act(() => jest.advanceTimersByTime(100));
  expect(screen.queryByText('Second')).toBeNull();
});
