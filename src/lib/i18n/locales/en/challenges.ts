import { colourChallenges } from "./challenge-catalogue/colour";
import { compositionChallenges } from "./challenge-catalogue/composition";
import { edgesChallenges } from "./challenge-catalogue/edges";
import { lightChallenges } from "./challenge-catalogue/light";
import { lineChallenges } from "./challenge-catalogue/line";
import { perspectiveChallenges } from "./challenge-catalogue/perspective";
import { valueChallenges } from "./challenge-catalogue/value";

export const challenges = {
  catalogue: {
    ...valueChallenges,
    ...colourChallenges,
    ...compositionChallenges,
    ...lineChallenges,
    ...perspectiveChallenges,
    ...edgesChallenges,
    ...lightChallenges,
  },
} as const;
