import { memoize } from 'es-toolkit';
import { useAppState } from '../contexts/StoreContext';
import { createFormats, type Formats } from '../format/formats';
import type { Region } from '../services/Device';
import type { Units } from '../model/settings';

const formatsFor = memoize((region: Region) =>
  memoize((units: Units) => createFormats(region, units)),
);

export const useFormats = (): Formats =>
  useAppState(({ region, data }) => formatsFor(region)(data.settings.units));
