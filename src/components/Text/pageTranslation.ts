import type { ReactNode, Ref } from 'react';
import type { Text } from 'react-native';

// Only a browser translates a page.

export const translationProof = (children: ReactNode): ReactNode => children;

export const untranslatedRef: Ref<Text> = null;
