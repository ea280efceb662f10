import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Mountain from "lucide-react-native/icons/mountain";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";

const TOPICS = [
  { name: "automatic", icon: CloudUpload },
  { name: "newPhone", icon: Smartphone },
  { name: "offline", icon: Mountain },
] as const;

export const BackupGuide = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Section title={t("backup.guide.title")}>
      <ListGroup>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`backup.guide.${name}.label`)}
            description={t(`backup.guide.${name}.description`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
};
