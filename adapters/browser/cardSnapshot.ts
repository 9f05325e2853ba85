/** A card's photo, and where it lies in the card's pixels. */
export interface PlacedPhoto {
  address: string;
  box: DOMRect;
  radius: number;
}

/** A card as it is at one instant, since the screen may change while it is being drawn. */
export interface CardSnapshot {
  /** Without the photos' bytes. */
  markup: string;
  photos: PlacedPhoto[];
}

export function snapshotOf(card: HTMLElement): CardSnapshot {
  const frame = card.getBoundingClientRect();
  const scale = card.offsetWidth / frame.width;
  // react-native-web draws an image as a styled box, which holds a hidden `img`.
  const photos = [...card.querySelectorAll('img')].map(image => {
    const { x, y, width, height } = image.getBoundingClientRect();
    const lengths = [x - frame.x, y - frame.y, width, height];
    return {
      address: image.src,
      box: new DOMRect(...lengths.map(length => Math.round(length * scale))),
      radius: parseFloat(getComputedStyle(image.parentElement ?? image).borderTopLeftRadius),
    };
  });
  const copy = card.cloneNode(true) as HTMLElement;
  for (const image of copy.querySelectorAll('img')) image.parentElement?.replaceChildren();
  return { markup: new XMLSerializer().serializeToString(copy), photos };
}
