export const edgesChallenges = {
  "hard-soft-lost": {
    title: "Hard, soft, lost",
    prompt:
      "Squint at one piece of fruit and find where its edge is crisp, where it blurs and where it vanishes. Show all three.",
  },
  "cloud-edges": {
    title: "Cloud edges",
    prompt:
      "Study three clouds. Keep the sunlit side of each crisp and let its underside melt into the sky.",
  },
  "one-sharp-edge": {
    title: "One sharp edge",
    prompt:
      "Keep the whole picture soft until the last five minutes. Then sharpen a single edge, where you want us to look.",
  },
  "no-outlines": {
    title: "No outlines",
    prompt:
      "Start each object in its middle and push outwards. Let an edge happen only where one tone meets another.",
  },
  "lost-in-shadow": {
    title: "Lost in shadow",
    prompt:
      "Put a dark object against a dark cloth and light one side. Let the other side merge completely with the background.",
  },
  "fixed-gaze": {
    title: "Fixed gaze",
    prompt:
      "Hold your eyes on one spot in the scene. Record everything else only as it looks from the corner of your eye.",
  },
  "travelling-shadow": {
    title: "Follow a shadow",
    prompt:
      "Study the shadow of a post or a bottle. Keep it sharp where it leaves the object and soften it as it travels.",
  },
  "glass-wool-stone": {
    title: "Glass, wool, stone",
    prompt:
      "Set up something shiny, something fluffy and something rough. Tell them apart by their edges alone, with no inner detail.",
  },
} as const;
