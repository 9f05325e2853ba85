export { counterSensor as sensor } from './counterSensor';
export { healthConnect as health } from './healthConnect';
