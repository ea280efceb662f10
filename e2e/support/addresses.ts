export const API_PORT = process.env.E2E_API_PORT ?? "3100";
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? "8182";

export const API_BASE_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
