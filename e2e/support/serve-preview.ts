import { startPreviewServer } from "./preview-server";

startPreviewServer();
