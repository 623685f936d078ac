import { once } from "node:events";
import { liveMessageSchema } from "@textbook-tracker/domain";
import { expect, onTestFinished } from "vitest";
import WebSocket from "ws";

/** A socket to /sync/live that is closed when the test ends. `heard` holds the type of each message. */
export async function openSocket(url, options = {}) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/sync/live`, options);
  onTestFinished(() => socket.terminate());
  const heard = [];
  socket.on("message", (data) =>
    heard.push(liveMessageSchema.strict().parse(JSON.parse(String(data))).type),
  );
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  return {
    socket,
    heard,
    closed,
    send: (message) => socket.send(JSON.stringify(message)),
    hears: (type) => expect.poll(() => heard, { timeout: 30_000 }).toContain(type),
    /** The server has read all that was sent before this. */
    async flush() {
      socket.ping();
      await once(socket, "pong");
    },
  };
}

export async function connectLive(url, { token }, options = {}) {
  const phone = await openSocket(url, options);
  phone.send({ token });
  await phone.hears("ready");
  phone.heard.length = 0;
  return phone;
}
