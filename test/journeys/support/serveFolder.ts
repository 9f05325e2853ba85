import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import sirv from 'sirv';

export async function serve(answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => void server.close() };
}

export const filesIn = (folder: string) => sirv(folder, { etag: true });

export const serveFolder = (folder: string) => serve(filesIn(folder));
