const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9.-]+(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Returns the base URL for a typed address, with HTTPS by default, or null if it is not one. */
export function normalizeServerUrl(address: string): string | null {
  const match = ADDRESS_PATTERN.exec(
    address.normalize('NFKC').replace(/。/g, '.').trim(),
  );
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, path] = match;
  return `${scheme}://${host}`.toLowerCase() + path;
}
