import { writeDeviceValue } from "@/lib/database/repositories/device-value-repository";
import { type LocalMutation, useLocalMutation } from "@/lib/queries/local-mutation";
import { PREFERRED_COLOR_SCHEME } from "@/lib/settings/user-settings";
import type { ColorScheme } from "@/theme/colors.constant";

export const useSetColorSchemeMutation = (): LocalMutation<ColorScheme | null> =>
  useLocalMutation((db, colorScheme: ColorScheme | null) =>
    writeDeviceValue(db, PREFERRED_COLOR_SCHEME, colorScheme),
  );
