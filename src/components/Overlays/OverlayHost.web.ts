// A browser's modal needs no host.
export { Fragment as OverlayHost } from 'react';
