import type { ReactElement } from 'react';
import { logoTomato } from '../../art/tomato';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { Picture } from './Picture';

/** The logo. */
export function Tomato({ size, testID }: ArtProps): ReactElement {
  return (
    <ArtFrame size={size} testID={testID}>
      <Picture drawing={logoTomato} size={size} />
    </ArtFrame>
  );
}
