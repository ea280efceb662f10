/** Stops an import. The message tells the operator what to change. */
export class ImportError extends Error {}
