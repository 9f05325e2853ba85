import { SimulatedPad } from '../../dev/SimulatedPad';
import { openApp } from './testApp';

/** The app, and a pad on which someone walks 110 steps of 60 cm a minute. It shows 4,000 at first. */
export async function openAppWithPad({ model = 'kingsmith', connects = true, ...options } = {}) {
  const pad = new SimulatedPad(model);
  const app = await openApp({ ...options, padRadio: pad });
  pad.walk(110, 4000);
  if (connects) await app.do('findPad');
  pad.send();
  return { app, pad };
}
