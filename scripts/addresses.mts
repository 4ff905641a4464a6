export function getPreviewPort(): number {
  return Number(process.env.PREVIEW_PORT ?? 5173);
}

export function getServerUrl(): string {
  const { HOST = '127.0.0.1', PORT = '8080' } = process.env;
  return `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${PORT}`;
}
