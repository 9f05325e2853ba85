import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Text } from 'react-native';

const isText = (child: ReactNode): boolean => ['string', 'number'].includes(typeof child);

function wrapText(child: ReactNode): ReactNode {
  if (isValidElement<PropsWithChildren>(child) && child.type === Fragment) {
    return Children.map(child.props.children, wrapText);
  }
  return isText(child) ? <Text>{child}</Text> : child;
}

/**
 * A translating browser swaps text nodes for its own, and React goes on updating or removing the
 * old ones. It keeps no node for text that is alone in its element, so all text is made so.
 */
export function translationProof(children: ReactNode): ReactNode {
  const parts = Children.toArray(children);
  return parts.every(isText) ? parts.join('') : Children.map(children, wrapText);
}
