import type { ReactElement } from "react";
import { BackupScreen } from "@/pages/backup/screens/BackupScreen";

export default function BackupRoute(): ReactElement {
  return <BackupScreen />;
}
