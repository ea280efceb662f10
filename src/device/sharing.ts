import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharingService } from "@/lib/services/sharing.types";

// expo-file-system does not percent-encode these, and java.net.URI rejects them on Android.
const UNENCODED_URI_CHARACTERS = /[[\]^|]/g;

// A recipient may read the file after the share sheet closes, so it stays until the next share.
const prepareSharedFile = (fileName: string): File => {
  const directory = new Directory(Paths.cache, "shared");
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return new File(directory, fileName.replace(UNENCODED_URI_CHARACTERS, "_"));
};

export const sharing: SharingService = {
  shareFile: async (uri, { fileName, mimeType }) => {
    const sharedFile = prepareSharedFile(fileName);
    await new File(uri).copy(sharedFile);
    await shareAsync(sharedFile.uri, { mimeType });
  },

  shareTextAsFile: async (text, { fileName, mimeType }) => {
    const sharedFile = prepareSharedFile(fileName);
    sharedFile.write(text);
    await shareAsync(sharedFile.uri, { mimeType });
  },
};
