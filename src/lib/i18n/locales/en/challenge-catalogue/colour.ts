export const colorChallenges = {
  "warm-and-cool": {
    title: "One warm, one cool",
    prompt:
      "Work with one earth orange, one blue and white. Ask of every shape: is it warmer or cooler than its neighbour?",
  },
  "colour-notes": {
    title: "Colour notes",
    prompt:
      "Match six colours in front of you as plain patches, with no drawing. Hold each up to the subject and adjust it once.",
  },
  "three-primaries": {
    title: "Three primaries",
    prompt:
      "Choose one red, one yellow and one blue. Mix or layer everything from them, the darkest dark included.",
  },
  "twelve-greens": {
    title: "Twelve greens",
    prompt:
      "Make twelve greens without a ready-made one. Then find three of them in a real plant and sketch it with those.",
  },
  "coloured-greys": {
    title: "Coloured greys",
    prompt:
      "Mix a pair of opposite colours into a family of greys and work in those. Allow yourself one small note at full strength.",
  },
  "borrowed-palette": {
    title: "Borrowed palette",
    prompt:
      "Take five colours from a painting you admire. Use them in the same proportions on a subject of your own.",
  },
  "opposite-ground": {
    title: "Opposite ground",
    prompt:
      "Tint the whole surface with the opposite of the scene's main colour. Work over it and let flecks show through.",
  },
  "wrong-hue-right-value": {
    title: "Wrong colour, right value",
    prompt:
      "Give everything a colour it does not have, but keep each as light or dark as it really is. The form should still hold.",
  },
} as const;
