const BYTE_LIMIT = 1_000_000;

export interface Encoding {
  extension: 'png' | 'jpg';
  type: string;
  quality: number;
}

export const PNG: Encoding = { extension: 'png', type: 'image/png', quality: 1 };

const JPEGS = [0.9, 0.7, 0.4].map((quality): Encoding => ({
  extension: 'jpg',
  type: 'image/jpeg',
  quality,
}));

/** The finest encoding that comes in under 1 MB. A photo never does as a PNG. */
export async function encodeCard<Encoded extends { size: number }>(
  hasPhoto: boolean,
  encode: (encoding: Encoding) => Promise<Encoded>,
): Promise<Encoded> {
  for (const encoding of hasPhoto ? JPEGS : [PNG, ...JPEGS]) {
    const encoded = await encode(encoding);
    if (encoded.size < BYTE_LIMIT) return encoded;
  }
  throw new RangeError('The card does not fit in 1 MB');
}
