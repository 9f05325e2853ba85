import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import '../../locales/i18n';
import { Button } from '../Controls/Button';
import { Dialog } from './Dialog';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function SheetWithDialog() {
  const [isOpen, setOpen] = useState(true);
  const [isAsking, setAsking] = useState(false);
  const confirm = { label: 'Save', disabled: true, onPress() {} };
  return (
    isOpen && (
      <Sheet label="Streak" title="Streak" onClose={() => setOpen(false)}>
        <Button label="Plan" onPress={() => setAsking(true)} />
        {isAsking && <Dialog title="Time off" confirm={confirm} onClose={() => setAsking(false)} />}
      </Sheet>
    )
  );
}

test('a dialog opened from a sheet hides it from screen readers, and takes Back first', async () => {
  jest.useFakeTimers();
  // The test renderer has no native views, and the sheet's library warns of that.
  jest.spyOn(console, 'warn').mockImplementation();
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => pull(listeners, [listener]) };
  });
  const back = () => act(async () => listeners.findLast(listener => listener()));

  render(<SheetWithDialog />, { wrapper: OverlayHost });
  fireEvent.press(await screen.findByText('Plan'));
  expect(await screen.findByTestId('confirm')).toBeDisabled();
  expect(screen.queryByText('Streak')).toBeNull();
  screen.rerender(<SheetWithDialog />);
  await back();
  expect(screen.queryByText('Time off')).toBeNull();
  expect(screen.getByText('Streak')).toBeOnTheScreen();
  await back();
  expect(screen.queryByText('Streak', { includeHiddenElements: true })).toBeNull();
});
