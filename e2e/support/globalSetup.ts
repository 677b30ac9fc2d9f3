import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';

import { settings } from './settings';
import { API_PATH_PREFIX, EXPORT_DIRECTORY, exportWebApp } from './webExport';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.png': 'image/png',
};

function forwardToApi(apiPath: string, incoming: IncomingMessage, outgoing: ServerResponse): void {
  const { method, headers } = incoming;
  const apiRequest = request(
    settings.apiUrl + apiPath,
    { method, headers, agent: false },
    (response) => response.pipe(outgoing.writeHead(response.statusCode ?? 502, response.headers)),
  );
  incoming.pipe(apiRequest).on('error', () => outgoing.destroy());
}

/** Any path that is not an exported file is a route of the app. */
function serveExport(url: string, outgoing: ServerResponse): void {
  const requestedPath = path.join(EXPORT_DIRECTORY, new URL(url, 'file:').pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  createReadStream(filePath).pipe(outgoing.writeHead(200, { 'Content-Type': contentType }));
}

export default async function startWebServer(): Promise<() => void> {
  exportWebApp();
  const server = createServer((incoming, outgoing) => {
    const url = incoming.url ?? '/';
    if (url.startsWith(`${API_PATH_PREFIX}/`)) {
      forwardToApi(url.slice(API_PATH_PREFIX.length), incoming, outgoing);
    } else {
      serveExport(url, outgoing);
    }
  });
  await once(server.listen(settings.webPort, '127.0.0.1'), 'listening');
  return () => void server.close();
}
