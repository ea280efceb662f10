import type { PageSize, PdfService } from "@/lib/services/sharing.types";

export class RecordingPdf implements PdfService {
  readonly sharedPdfs: { html: string; pageSize: PageSize; fileName: string }[] = [];

  readAssetBase64 = async (): Promise<string> => btoa("asset");

  sharePdf = async (html: string, pageSize: PageSize, fileName: string): Promise<void> => {
    this.sharedPdfs.push({ html, pageSize, fileName });
  };
}
