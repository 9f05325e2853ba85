/** The browser's services with a simulated pad, and a remote control for it: `npm run demo:pad`. */
import type { PadRadio } from '../src/services/PadRadio';
import { SimulatedPad } from './SimulatedPad';

export * from '../adapters/browser/services';

const pad = new SimulatedPad();

export const loadPadRadio = async (): Promise<PadRadio> => pad;

const remote = document.createElement('form');
remote.style.cssText = `position: fixed; top: 0; right: 0; z-index: 10000; padding: 4px 12px;
  font: 13px/2 system-ui; color: white; background: #333; border-bottom-left-radius: 12px`;
remote.innerHTML = `
  <details open>
    <summary>Simulated pad</summary>
    <output name="display"></output><br>
    <label>Speed <input name="pace" type="range" max="180" step="10" value="0"></label><br>
    <label><input name="away" type="checkbox"> Out of reach</label>
    <label><input name="silent" type="checkbox"> Silent</label>
  </details>`;
document.body.append(remote);

remote.pace.oninput = () => {
  const stepsPerMin = remote.pace.valueAsNumber;
  // As on a real pad, stopping the belt clears the counters.
  pad.walk(stepsPerMin, stepsPerMin && pad.display.steps);
};
remote.away.onchange = () => pad.setInReach(!remote.away.checked);
remote.silent.onchange = () => (pad.isSilent = remote.silent.checked);

setInterval(() => {
  const { kmh, steps, metres } = pad.display;
  remote.display.value = `${kmh.toFixed(1)} km/h · ${steps} steps · ${metres} m`;
}, 250);
