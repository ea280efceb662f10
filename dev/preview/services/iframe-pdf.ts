import { Asset } from "expo-asset";
import type { PdfService } from "@/lib/services/sharing.types";
import { readBase64 } from "./read-base64";

const FRAME_ID = "pdf-document";

/** Opens the browser's print dialog. The hidden iframe stays until the next export. */
export const iframePdf: PdfService = {
  readAssetBase64: async (assetModule) => {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return readBase64(await response.blob());
  },

  sharePdf: async (html, { widthPt, heightPt }, fileName) => {
    document.getElementById(FRAME_ID)?.remove();

    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.title = fileName;
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.style.cssText = "position: fixed; top: 0; visibility: hidden";
    frame.srcdoc = `${html}<style>@page { size: ${widthPt}pt ${heightPt}pt; margin: 0 }</style>`;
    await new Promise((resolve) => {
      frame.addEventListener("load", resolve);
      document.body.append(frame);
    });

    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },
};
