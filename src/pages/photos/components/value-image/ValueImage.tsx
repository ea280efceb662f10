import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import Svg, { Defs, FeColorMatrix, Filter, Image } from "react-native-svg";
import type { Size } from "@/domain/photos/image-geometry";
import { buildValueMatrices, type ValueMode } from "@/domain/photos/value-matrices";
import type { LocalPhoto } from "@/domain/records/photo";
import { usePhotoUri } from "@/lib/photos/usePhotoUri";
import { PhotoPlaceholder } from "@/shared/components/photo-placeholder/PhotoPlaceholder";

// SVG filters work in linear light, as Core Image does. Android's ColorMatrix does not.
const FILTER_COLOR_SPACE = Platform.OS === "android" ? "sRGB" : "linearRGB";

type ValueImageProps = {
  photo: LocalPhoto;
  mode: ValueMode;
  size: Size;
};

export const ValueImage = ({ photo, mode, size }: ValueImageProps): ReactElement => {
  const { t } = useTranslation();
  const { uri, isLoading } = usePhotoUri(photo, "full");

  if (uri === null) {
    return (
      <View style={size}>
        <PhotoPlaceholder photo={photo} isLoading={isLoading} hasCaption />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={t(`photos.values.modes.${mode}.image`)}>
      <Svg key={mode} {...size}>
        <Defs>
          <Filter id="values">
            {buildValueMatrices(mode, FILTER_COLOR_SPACE).map((matrix) => (
              <FeColorMatrix key={matrix.join()} type="matrix" values={matrix} />
            ))}
          </Filter>
        </Defs>
        <Image href={{ uri }} {...size} preserveAspectRatio="none" filter="url(#values)" />
      </Svg>
    </View>
  );
};
