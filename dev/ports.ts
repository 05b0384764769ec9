export type Ports = Record<'api' | 'preview' | 'metro' | 'inbox', number>;

/** `server/dev/settings.ts` has the same defaults. */
export function getPorts(): Ports {
  return {
    api: Number(process.env.PORT ?? 3000),
    preview: Number(process.env.PREVIEW_PORT ?? 5173),
    metro: Number(process.env.METRO_PORT ?? 8081),
    inbox: Number(process.env.INBOX_PORT ?? 8025),
  };
}

/** The settings that Vite compiles into the preview. */
export function getPreviewEnvironment(): Record<string, string> {
  const { api, inbox } = getPorts();
  return { VITE_API_URL: `http://localhost:${api}`, VITE_INBOX_URL: `http://localhost:${inbox}` };
}
