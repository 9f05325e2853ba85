import { act, render, screen } from '@testing-library/react-native';
import { ScrollCue } from './Scroller';

test('the cue follows the scroll without rendering the list', () => {
  const list = jest.fn();
  render(<ScrollCue>{list}</ScrollCue>);
  const [{ onLayout, onContentSizeChange, onScroll }] = list.mock.lastCall;
  const cuesAfter = change => {
    act(change);
    return screen.queryAllByTestId(/^more-at/).map(cue => cue.props.testID);
  };
  const scrollTo = y => () => onScroll({ nativeEvent: { contentOffset: { y } } });

  expect(cuesAfter(() => onContentSizeChange(320, 900))).toEqual([]);
  expect(cuesAfter(() => onLayout({ nativeEvent: { layout: { height: 500 } } }))).toEqual([
    'more-at-bottom',
  ]);
  expect(cuesAfter(scrollTo(200))).toEqual(['more-at-top', 'more-at-bottom']);
  expect(cuesAfter(scrollTo(400))).toEqual(['more-at-top']);
  expect(list).toHaveBeenCalledTimes(1);
});
