export const perspectiveChallenges = {
  "find-eye-level": {
    title: "Find your eye level",
    prompt:
      "Rule your eye level first, then sketch the room: edges above it run down to it, edges below run up. Repeat from the floor.",
  },
  "one-point-street": {
    title: "One-point street",
    prompt:
      "Look straight down a street or a corridor. Mark the point where its long edges meet and run each of them to it.",
  },
  "near-middle-far": {
    title: "Near, middle, far",
    prompt:
      "Split a view into three overlapping layers. Make each one paler and simpler than the layer in front.",
  },
  "two-point-corner": {
    title: "Two-point corner",
    prompt:
      "Face the corner of a building. Draw that upright first, then measure the slope of roof and pavement on either side.",
  },
  "stack-of-ellipses": {
    title: "Stack of ellipses",
    prompt:
      "Draw one cup at five heights, from the floor to above your head. Watch the rim close up as it nears eye level.",
  },
  "heads-on-the-horizon": {
    title: "Heads on the horizon",
    prompt:
      "Stand on level ground and sketch eight passers-by, near and far. Keep every head on your eye level and let the feet move.",
  },
  "end-on": {
    title: "End on",
    prompt:
      "Point a bottle or a shoe almost straight at you. Measure its length against its width and trust what you find.",
  },
  "looking-up": {
    title: "Looking up",
    prompt:
      "Sit at the foot of a tower or a stand of trees. Lean every upright towards one point high above the page.",
  },
} as const;
