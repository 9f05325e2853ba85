import { render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { darkTheme } from '../../theme';
import { Ring } from './Ring';

function shareDrawnIn(color) {
  const arc = screen.UNSAFE_getAllByType(Circle).find(({ props }) => props.stroke === color)?.props;
  return arc ? 1 - arc.strokeDashoffset / (2 * Math.PI * arc.r) : 0;
}

test.each([
  [0.4, 0.4, 0],
  [1, 1, 0],
  [1.25, 1, 0.25],
  [3, 1, 1],
])('at %d, the laps are %d and %d full', (fraction, first, second) => {
  render(<Ring diameter={100} thickness={10} fraction={fraction} />);
  expect(shareDrawnIn(darkTheme.accent)).toBeCloseTo(first);
  expect(shareDrawnIn(darkTheme.goldFill)).toBeCloseTo(second);
});
