const FILE_ADDRESS = /(?<=url\(")(?!data:)[^"]+/;

const inlinedFonts = new Map<string, string>();

async function dataAddress(address: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(address)).blob());
  await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
  return reader.result as string;
}

async function portableRule({ cssText, parentStyleSheet }: CSSRule): Promise<string> {
  const fontFile = cssText.startsWith('@font-face') && FILE_ADDRESS.exec(cssText)?.[0];
  if (!fontFile) return cssText;
  const { href } = new URL(fontFile, parentStyleSheet?.href ?? document.baseURI);
  const font = inlinedFonts.get(href) ?? (await dataAddress(href));
  inlinedFonts.set(href, font);
  return cssText.replace(FILE_ADDRESS, font);
}

/** The page's CSS with its fonts inlined, for another window or an image that can load no file. */
export async function pageStyles(): Promise<string> {
  // An extension's sheet cannot be read, and is no part of a card.
  const rules = [...document.styleSheets]
    .filter(({ href }) => !href || href.startsWith(location.origin))
    .flatMap(sheet => [...sheet.cssRules]);
  return (await Promise.all(rules.map(portableRule))).join('');
}
