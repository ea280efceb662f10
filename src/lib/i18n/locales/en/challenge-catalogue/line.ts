export const lineChallenges = {
  "blind-contour": {
    title: "Blind contour",
    prompt:
      "Follow the edge of your other hand with your eyes, slowly, and let your line keep pace. Do not look at the page.",
  },
  "one-minute-gestures": {
    title: "One-minute gestures",
    prompt:
      "Catch twelve people, animals or trees in a minute each. Begin every one with the longest line of its movement.",
  },
  "unbroken-line": {
    title: "Unbroken line",
    prompt:
      "Draw a cluttered table or a street without lifting your hand. Travel back through things to reach the next.",
  },
  "thick-and-thin": {
    title: "Thick and thin",
    prompt:
      "Use line alone. Press where a form is near, heavy or in shadow, and lift to nothing where the light strikes.",
  },
  "straight-lines-only": {
    title: "Straight lines only",
    prompt:
      "Block in something round with long straight strokes. Check each angle at arm's length, then cut the corners smaller.",
  },
  "cross-contour": {
    title: "Around the form",
    prompt:
      "Describe a pepper or a crumpled cloth only with lines that travel over its surface. Use no outline and no shading.",
  },
  "thirty-strokes": {
    title: "Thirty strokes",
    prompt:
      "Finish a subject in thirty marks, and keep count. Rehearse each in the air, place it once and leave it.",
  },
  "mark-vocabulary": {
    title: "A mark for everything",
    prompt:
      "Invent a different mark for leaf, stone, water, cloud and grass. Build one landscape from those five.",
  },
} as const;
