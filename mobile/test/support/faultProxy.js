import { once } from "node:events";
import { createServer, request as sendRequest } from "node:http";

function forwardRequest(targetUrl, request, onResponse) {
  const { method, headers } = request;
  request.pipe(
    sendRequest(targetUrl + request.url, { method, headers, agent: false }, onResponse).on(
      "error",
      () => request.socket.destroy(),
    ),
  );
}

function respondWith(response, status, contentType, body) {
  response.writeHead(status, { "Content-Type": contentType }).end(body);
}

const HANDLERS = {
  none: (targetUrl, request, response) =>
    forwardRequest(targetUrl, request, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    ),
  lost_request: (_targetUrl, request) => request.socket.destroy(),
  lost_reply: (targetUrl, request) =>
    forwardRequest(targetUrl, request, (reply) =>
      reply.resume().on("end", () => request.socket.destroy()),
    ),
  server_error: (_targetUrl, _request, response) =>
    respondWith(response, 502, "text/html", "Bad Gateway"),
  throttled: (_targetUrl, _request, response) =>
    respondWith(response, 429, "application/json", '{"error":{"code":"throttled"}}'),
  captive_portal: (_targetUrl, _request, response) =>
    respondWith(response, 200, "text/html", "<h1>Log in to Wi-Fi</h1>"),
  json_captive_portal: (_targetUrl, _request, response) =>
    respondWith(response, 200, "application/json", '{"items":[]}'),
};

export const FAULTS = Object.keys(HANDLERS);

/** A loopback proxy to `targetUrl`. Assign `getFault(request)` to make requests fail. */
export async function startFaultProxy(targetUrl) {
  const server = createServer((request, response) => {
    proxy.requestUrls.push(request.url);
    HANDLERS[proxy.getFault(request)](targetUrl, request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    requestUrls: [],
    getFault: () => "none",
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return proxy;
}
