export const compositionChallenges = {
  "four-crops": {
    title: "Four crops",
    prompt:
      "Frame one subject four ways: wide, tall, square and very close. Sketch each in five minutes and say what it is about.",
  },
  "five-big-shapes": {
    title: "Five big shapes",
    prompt:
      "Reduce the view to five interlocking shapes, no two the same size. Fill each with one flat tone.",
  },
  "off-centre": {
    title: "Off centre",
    prompt:
      "Place your subject a third of the way in from two edges. Balance it with one small thing on the far side.",
  },
  "negative-space": {
    title: "The spaces between",
    prompt:
      "Draw only the gaps in and around a chair or a plant. Let the object appear from what you leave.",
  },
  "high-and-low-horizon": {
    title: "High horizon, low horizon",
    prompt:
      "Do one view twice: first three quarters sky, then three quarters ground. Give the larger part something to say.",
  },
  "lead-the-eye": {
    title: "Lead the eye",
    prompt:
      "Plan a route from the bottom edge to your subject along a path, a shadow or a wall. Move whatever points out of the picture.",
  },
  "leave-it-out": {
    title: "Leave it out",
    prompt:
      "List ten things in a busy scene and cross out six. Make the picture from the four that remain.",
  },
  "master-design": {
    title: "Learn from a master",
    prompt:
      "Copy a great painting as six or seven flat shapes. Then arrange a subject of your own on the same design.",
  },
} as const;
