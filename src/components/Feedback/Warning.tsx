import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Type, type TypeProps } from '../Text/Type';

/** A line that screen readers speak as it appears. Only a browser does so for the role alone. */
export function Warning({ text, ...rest }: TypeProps & { text: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Type variant="caption" color="danger" role="alert" {...rest}>
      {text}
    </Type>
  );
}
