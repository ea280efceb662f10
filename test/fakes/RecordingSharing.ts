import type { SharedFileOptions, SharingService } from "@/lib/services/sharing.types";

export class RecordingSharing implements SharingService {
  readonly sharedFiles: (SharedFileOptions & { uri: string })[] = [];
  readonly sharedTexts: (SharedFileOptions & { text: string })[] = [];

  shareFile = async (uri: string, options: SharedFileOptions): Promise<void> => {
    this.sharedFiles.push({ uri, ...options });
  };

  shareTextAsFile = async (text: string, options: SharedFileOptions): Promise<void> => {
    this.sharedTexts.push({ text, ...options });
  };
}
