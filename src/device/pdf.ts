import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import type { PdfService } from "@/lib/services/sharing.types";
import { sharing } from "./sharing";

// Android's WebView otherwise applies the system font scale, and text overflows its page.
const TEXT_ZOOM_PERCENT = 100;

export const pdf: PdfService = {
  readAssetBase64: async (assetModule) => {
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (localUri === null) {
      throw new Error(`asset ${name} has no localUri after download`);
    }
    return new File(localUri).base64();
  },

  sharePdf: async (html, { widthPt, heightPt }, fileName) => {
    const { uri } = await printToFileAsync({
      html,
      // Android takes whole points, and a page smaller than its content adds a blank page.
      width: Math.ceil(widthPt),
      height: Math.ceil(heightPt),
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: TEXT_ZOOM_PERCENT,
    });
    try {
      await sharing.shareFile(uri, { fileName, mimeType: "application/pdf" });
    } finally {
      new File(uri).delete();
    }
  },
};
