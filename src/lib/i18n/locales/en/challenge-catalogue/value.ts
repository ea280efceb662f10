export const valueChallenges = {
  "three-value-study": {
    title: "Three-value study",
    prompt:
      "Squint until the scene falls into a light, a mid and a dark. Put down only those, as flat shapes.",
  },
  "black-and-white-thumbnails": {
    title: "Black and white thumbnails",
    prompt: "Make four stamp-sized designs of one view with no greys. Circle the strongest.",
  },
  "nine-step-scale": {
    title: "Nine-step scale",
    prompt:
      "Make your lightest and darkest patch, then the one halfway between. Keep halving until nine steps look even.",
  },
  "high-key": {
    title: "High key",
    prompt: "Keep every shadow lighter than mid grey and still make the sun shine.",
  },
  "low-key": {
    title: "Low key",
    prompt:
      "Keep nine tenths of the picture darker than mid grey. Spend your one light where you want the eye to go.",
  },
  "white-on-white": {
    title: "White on white",
    prompt:
      "Set an egg on white paper. Find five values in it, and save pure white for the highlight alone.",
  },
  "linked-darks": {
    title: "Link the darks",
    prompt:
      "Join every dark in the scene into one connected shape, across objects and their shadows. Add nothing until it reads.",
  },
  "grey-twin": {
    title: "Grey twin",
    prompt:
      "Make a small study in greys, then repeat it in colour. Compare the two in black and white and correct the biggest miss.",
  },
} as const;
