import { getRandomBytes } from "expo-crypto";

/** A version 4 UUID. A page on plain HTTP, such as the demo on a local network, has no `randomUUID`. */
export function newId(): string {
  const hex = [...getRandomBytes(16)].map((byte) => byte.toString(16).padStart(2, "0")).join("");
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
}
