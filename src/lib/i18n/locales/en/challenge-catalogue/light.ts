export const lightChallenges = {
  "one-lamp": {
    title: "One lamp",
    prompt:
      "Light a round object from one side. Find the highlight, half-tone, core shadow, reflected light and cast shadow.",
  },
  "shadow-shapes": {
    title: "Shadows only",
    prompt:
      "In strong light, fill in every shadow with one flat tone and leave all the rest bare. Stop when the subject appears.",
  },
  "against-the-light": {
    title: "Against the light",
    prompt:
      "Place your subject in front of a bright window. Treat it as one dark shape and save a thin rim of light.",
  },
  "golden-hour": {
    title: "Golden hour",
    prompt:
      "Start an hour before sunset. Fix the shadows in the first five minutes and do not chase them as they move.",
  },
  "grey-day": {
    title: "Grey day",
    prompt:
      "Work under cloud, with no cast shadows to help. Make planes that face the sky lightest and tuck the darks underneath.",
  },
  "bounced-light": {
    title: "Bounced light",
    prompt:
      "Stand bright card beside the shadow side of a white mug. Show the glow it throws, but keep it darker than the lit side.",
  },
  nocturne: {
    title: "Nocturne",
    prompt:
      "After dark, choose one lit window or street lamp. Work outwards from it and let the detail fade with the light.",
  },
  "three-lights": {
    title: "Same thing, three lights",
    prompt:
      "Make three small studies of one object, lit from the front, the side and behind. Note which shows its form best.",
  },
} as const;
