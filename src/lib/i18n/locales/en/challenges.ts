import { colorChallenges } from "./challenge-catalogue/colour";
import { compositionChallenges } from "./challenge-catalogue/composition";
import { edgesChallenges } from "./challenge-catalogue/edges";
import { lightChallenges } from "./challenge-catalogue/light";
import { lineChallenges } from "./challenge-catalogue/line";
import { perspectiveChallenges } from "./challenge-catalogue/perspective";
import { valueChallenges } from "./challenge-catalogue/value";

export const challenges = {
  title: "Challenges",
  totalCount: "{{total}} to choose from",
  completedCount: "{{completedCount}} of {{total}} completed",
  fraction: "{{completedCount}} of {{total}}",
  completed_one: "Completed",
  completed_other: "Completed {{count}} times",
  actions: {
    start: "Start",
    repeat: "Start again",
    attach: "Add to session",
    continue: "Continue",
  },
  actionLabel: "{{action}}: {{title}}",
  suggestion: "Try next",
  browse: "See all challenges",
  attach: "Attach a challenge",
  pickerTitle: "Choose a challenge",
  change: "Change challenge",
  remove: "Remove challenge",
  fundamentals: {
    value: {
      name: "Value",
      description: "How light or dark a thing is. Get it right and almost any colour works.",
    },
    colour: {
      name: "Colour",
      description: "Every colour is changed by its neighbour. Learn to compare, not to name.",
    },
    composition: {
      name: "Composition",
      description: "What goes where, and what stays out. Decide before the first mark.",
    },
    line: {
      name: "Line",
      description: "The record of your looking. Slow the eye down and the hand follows.",
    },
    perspective: {
      name: "Perspective",
      description: "Depth on a flat surface. It all begins with the height of your eyes.",
    },
    edges: {
      name: "Edges",
      description:
        "Where one shape meets the next. Sharp ones hold the eye, soft ones let it pass.",
    },
    light: {
      name: "Light",
      description: "The real subject of most pictures. Ask where it comes from first.",
    },
  },
  catalogue: {
    ...valueChallenges,
    ...colorChallenges,
    ...compositionChallenges,
    ...lineChallenges,
    ...perspectiveChallenges,
    ...edgesChallenges,
    ...lightChallenges,
  },
} as const;
