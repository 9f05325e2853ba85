const FILE_ADDRESS = /(?<=url\(")(?!data:)[^"]+/;

const fontsInMemory = new Map<string, string>();

async function inMemoryAddress(address: string): Promise<string> {
  const inMemory =
    fontsInMemory.get(address) ?? URL.createObjectURL(await (await fetch(address)).blob());
  fontsInMemory.set(address, inMemory);
  return inMemory;
}

/**
 * view-shot measures text in a frame that the service worker does not serve. Offline, that frame
 * would miss the fonts and space the words wrongly, so it is given them from memory.
 */
async function portableRule(rule: CSSRule): Promise<string> {
  const fontFile = rule.cssText.startsWith('@font-face') && FILE_ADDRESS.exec(rule.cssText)?.[0];
  if (!fontFile) return rule.cssText;
  const { href } = new URL(fontFile, rule.parentStyleSheet?.href ?? document.baseURI);
  return rule.cssText.replace(FILE_ADDRESS, await inMemoryAddress(href));
}

/** The page's CSS, with the rules that react-native-web inserts by script. */
export async function pageStyles(): Promise<string> {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  return (await Promise.all(rules.map(portableRule))).join('');
}
