import type { ReactNode } from 'react';

/** Only a browser translates a page. */
export const translationProof = (children: ReactNode): ReactNode => children;
