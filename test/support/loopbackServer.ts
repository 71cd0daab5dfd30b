import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves a `FakeEndpoint` over HTTP. Like a tracking provider, it tries to set a cookie. */
export async function serveEndpoint(endpoint) {
  const requestHeaders = [];
  const server = await startLoopbackServer(async (request, response) => {
    const headers = {
      'access-control-allow-origin': request.headers.origin ?? '*',
      'access-control-allow-headers': 'content-type',
      'access-control-allow-credentials': 'true',
      'access-control-max-age': '600',
      'content-type': 'application/json',
      'set-cookie': 'tracker=1',
    };
    if (request.method !== 'POST') return response.writeHead(204, headers).end();

    const requestBody = await text(request).catch(() => null);
    if (requestBody === null) return response.destroy();

    requestHeaders.push(request.headers);
    const { status, body } = await endpoint.handlePayload(JSON.parse(requestBody));
    return response.writeHead(status, headers).end(body);
  });
  return { ...server, requestHeaders };
}
