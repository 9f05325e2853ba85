import type { ViewProps } from 'react-native';

/** For props that a browser needs, and that would mislead a phone's screen reader. */
export const browserOnly: (props: ViewProps) => ViewProps = () => ({});
