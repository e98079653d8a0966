// Servers on 127.0.0.1 that stand in for the network peers of the production server.
import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { json, text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** Returns the server's `host` (with its port), its open `sockets`, and `close`. */
async function listenOnLoopback(server) {
  const sockets = new Set();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("error", () => socket.destroy()).on("close", () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function close() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  return { host: `127.0.0.1:${server.address().port}`, sockets, close };
}

/** Accepts connections and never responds. */
export function startUnresponsiveServer() {
  return listenOnLoopback(createServer((socket) => socket.resume()));
}

/** Resets every connection. */
export function startResettingServer() {
  return listenOnLoopback(createServer((socket) => socket.resetAndDestroy()));
}

/** Records `{ from, to, user, isSecure, content }` in `messages`. `options` go to SMTPServer. */
export async function startSmtpServer(options) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    async onData(stream, { envelope, user, secure }, callback) {
      const content = await text(stream);
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ from: envelope.mailFrom.address, to, user, isSecure: secure, content });
      callback();
    },
    ...options,
  });
  // A client that refuses the certificate causes an error event; the client reports it too.
  smtpServer.on("error", () => {});
  const { host, close } = await listenOnLoopback(smtpServer.server);
  return { url: `smtp://${host}`, host, messages, close };
}

/** Records `{ method, url, headers, body }` in `requests`, and responds with `status`. */
export async function startWebhookServer({ status = 200, responseHeaders } = {}) {
  const requests = [];
  const { host, close } = await listenOnLoopback(
    createHttpServer(async (request, response) => {
      const { method, url, headers } = request;
      requests.push({ method, url, headers, body: await json(request) });
      response.writeHead(status, responseHeaders).end();
    }),
  );
  return { url: `http://${host}/hook`, host, requests, close };
}

/** Forwards connections to the server of `databaseUrl`. The returned `url` goes through it. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  let isAvailable = true;
  const { host, sockets, close } = await listenOnLoopback(
    createServer((socket) => {
      if (isAvailable)
        pipeline(socket, connect(port || 5432, hostname), socket, () => socket.destroy());
      else socket.resetAndDestroy();
    }),
  );
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    /** Drops the open connections and resets new ones, like a database that has stopped. */
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
    /** Stops forwarding on the open connections, like a database host that lost power. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe();
    },
    close,
  };
}
