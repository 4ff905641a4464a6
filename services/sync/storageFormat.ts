const FORMAT_VERSION = 1;

export function serialize(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is not JSON, has another format version or fails `isValid`. */
export function deserialize<Data>(
  text: string | null,
  isValid: (data: unknown) => boolean,
): Data | null {
  try {
    const { version, data } = JSON.parse(text ?? '');
    return version === FORMAT_VERSION && isValid(data) ? data : null;
  } catch {
    return null;
  }
}
