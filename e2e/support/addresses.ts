// The API port is fixed: Metro caches the preview's bundle with the API's URL inlined.
export const API_PORT = "3100";
export const PREVIEW_PORT = "8182";

export const API_BASE_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
