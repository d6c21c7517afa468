// Apart from the ports of `npm run dev`, so that both can run at once.
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4510);
export const READER_PORT = PREVIEW_PORT + 1;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const READER_URL = `http://127.0.0.1:${READER_PORT}`;
