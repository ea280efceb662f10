import type { ComponentProps, ReactElement } from "react";
import { Banner } from "@/shared/ui/banner/Banner";
import { Card } from "@/shared/ui/card/Card";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

/** A Banner with a border, since its own color is close to that of the land. */
export const MapBanner = (bannerProps: ComponentProps<typeof Banner>): ReactElement => {
  const { colors } = useAppTheme();

  return (
    <Card style={{ padding: 0, borderColor: colors.outline }}>
      <Banner {...bannerProps} />
    </Card>
  );
};
