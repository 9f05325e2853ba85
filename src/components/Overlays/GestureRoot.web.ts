// In a browser only sheets use gestures. Each brings its own root, which keeps it out of the launch.
export { Fragment as GestureRoot } from 'react';
