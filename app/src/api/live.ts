import { client } from "./client";

const SESSION_ENDED = 4401;
const LONGEST_PAUSE_MS = 60_000;

interface LiveHandlers {
  onRecords(): void;
  onCatalogue(): void;
}

/** Keeps a socket open on which the server says when to pull. Gives the function that closes it. */
export function listenLive(token: string, { onRecords, onCatalogue }: LiveHandlers): () => void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let pauseMs = 1000;

  function connect(): void {
    socket = new WebSocket(`${client.defaults.baseURL?.replace(/^http/, "ws")}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const { type } = JSON.parse(String(data)) as { type: string };
      pauseMs = 1000;
      // "ready" too: whatever changed while the socket was down went unannounced.
      if (type === "changed" || type === "ready") onRecords();
      if (type === "catalogue") onCatalogue();
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_ENDED) return onRecords();
      retry = setTimeout(connect, pauseMs * (0.5 + Math.random()));
      pauseMs = Math.min(LONGEST_PAUSE_MS, pauseMs * 2);
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    socket.onclose = null;
    socket.close();
  };
}
