export type SharedFileOptions = {
  /** The name that the recipient sees. It must hold no path separator. */
  fileName: string;
  mimeType: "image/jpeg" | "application/pdf" | "application/json";
};

export type SharingService = {
  shareFile: (uri: string, options: SharedFileOptions) => Promise<void>;
  shareTextAsFile: (text: string, options: SharedFileOptions) => Promise<void>;
};

export type PageSize = { widthPt: number; heightPt: number };

export type PdfService = {
  /** Reads a bundled asset, such as a font, for inlining: iOS cannot print local files. */
  readAssetBase64: (assetModule: number) => Promise<string>;
  /** Prints `html` without page margins and opens the share sheet with the PDF. */
  sharePdf: (html: string, pageSize: PageSize, fileName: string) => Promise<void>;
};
