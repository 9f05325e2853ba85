import type { Units } from '../../src/model/settings';

const LANGUAGE_SCRIPT_REGION = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?\b/i;

/** Systems report tags that make Intl throw, such as "en-US@posix", "de_DE.UTF-8" and "C". */
export function intlLocale(systemTag: string): string {
  return LANGUAGE_SCRIPT_REGION.exec(systemTag.replaceAll('_', '-'))?.[0] ?? 'en-US';
}

export function unitsOfRegion(regionCode: string | null | undefined): Units {
  return regionCode === 'US' || regionCode === 'GB' ? 'mi' : 'km';
}
