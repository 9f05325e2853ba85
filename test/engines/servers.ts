import { readFileSync } from 'node:fs';
import { filesIn, serve } from '../journeys/support/serveFolder';

/** The release build, with the probe ahead of its first script. */
export function serveRelease() {
  const probe = `<script>${readFileSync('test/engines/probe.js', 'utf8')}</script>`;
  const page = readFileSync('dist/index.html', 'utf8').replace('<script', tag => probe + tag);
  const files = filesIn('dist');
  return serve((request, response) => {
    // The service worker stores the page under its file name.
    if (!/^\/(index\.html|$)/.test(request.url)) return files(request, response);
    response.setHeader('Content-Type', 'text/html').end(page);
  });
}

/** A proxy that passes nothing on. Node itself drops a request for a tunnel. */
export const serveDeadEnd = () => serve((_, response) => response.writeHead(403).end());
