import type { SharingService } from "@/lib/services/sharing.types";

const downloadFile = (uri: string, fileName: string): void => {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
};

export const downloadSharing: SharingService = {
  shareFile: async (uri, { fileName }) => downloadFile(uri, fileName),
  shareTextAsFile: async (text, { fileName, mimeType }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
};
