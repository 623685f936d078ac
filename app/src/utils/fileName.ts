/** Names come from schools and titles, which may hold characters that a path cannot. */
export function safeFileName(name: string): string {
  return name.replace(/[\s/\\:*?"<>|%#]+/g, "-");
}
