/** Stands in for react-native-bootsplash. */
import { resettable } from './resettable';

export const fakeBootSplash = resettable(() => ({ isVisible: true }));

async function hide() {
  fakeBootSplash.isVisible = false;
}

export default { hide };
