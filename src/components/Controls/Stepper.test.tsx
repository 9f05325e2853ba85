import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import '../../locales/i18n';
import { Button } from './Button';
import { Pager } from './Pager';
import { StepperRow } from './Stepper';

function Rounds() {
  const [rounds, setRounds] = useState(1);
  return (
    <StepperRow
      name="Rounds"
      testID="rounds"
      value={String(rounds)}
      canDecrease={rounds > 1}
      canIncrease={rounds < 4}
      onStep={by => setRounds(rounds + by)}
    />
  );
}

let timeStamp = 0;
function tapQuickly(...ids) {
  timeStamp += 1000;
  for (const id of ids) {
    timeStamp += 100;
    fireEvent.press(screen.getByTestId(id), { timeStamp, nativeEvent: { pageX: 50, pageY: 50 } });
  }
}

test('a held button stops at its limit, where it is disabled', () => {
  jest.useFakeTimers();
  render(<Rounds />);
  expect(screen.getByTestId('rounds-down')).toBeDisabled();
  fireEvent(screen.getByTestId('rounds-up'), 'longPress');
  for (let beat = 0; beat < 10; beat++) act(() => jest.advanceTimersByTime(90));
  expect(screen.getByTestId('rounds-value')).toHaveTextContent('4');
  expect(screen.getByTestId('rounds-up')).toBeDisabled();
  fireEvent.press(screen.getByTestId('rounds-down'));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByTestId('rounds-value')).toHaveTextContent('3');
});

test('a stepper takes no second tap that began on something else', () => {
  render([<Rounds key="rounds" />, <Button key="done" label="Done" testID="done" />]);
  tapQuickly('done', 'rounds-up');
  expect(screen.getByTestId('rounds-value')).toHaveTextContent('1');
});

test('paging arrows take every tap', () => {
  const onPage = jest.fn();
  render(<Pager title="May" unit="month" hasPrevious hasNext onPage={onPage} testID="month" />);
  tapQuickly('month-previous', 'month-previous', 'month-previous');
  expect(onPage).toHaveBeenCalledTimes(3);
});
