export const serverAddress = (): string => window.location.origin;

/** Two tabs would each keep their own idea of one outbox, so the newest takes over and the others stand down. */
export function claimStorage(onDisplaced: () => void): void {
  const channel = new BroadcastChannel("storage-claims");
  channel.onmessage = onDisplaced;
  channel.postMessage("claimed");
}
