import { readFileSync } from "node:fs";
import sharp from "sharp";

const ICON_DIRECTORY = "assets/icons";

const SQUARE_BACKGROUND_CSS = "#background { stroke: #2B3FCB; stroke-width: 16 }";
const NO_BACKGROUND_CSS = "#background { display: none }";
const SILHOUETTE_CSS = `${NO_BACKGROUND_CSS}
  #easel { stroke: white }
  #canvas { fill: none; stroke: white; stroke-width: 2.5 }
  #sun, #hills { fill: white }`;

/** `logoScale` is the logo's size relative to the icon's; `css` restyles the parts of logo.svg. */
type Icon = { fileName: string; sizePx: number; logoScale: number; css: string };

// Android may mask an adaptive icon to a central circle of 66/108 of its width.
const ADAPTIVE_LOGO_SCALE = 0.64;

const ICONS: Icon[] = [
  { fileName: "icon.png", sizePx: 1024, logoScale: 1, css: SQUARE_BACKGROUND_CSS },
  { fileName: "splash.png", sizePx: 512, logoScale: 1, css: "" },
  { fileName: "notification.png", sizePx: 96, logoScale: 1, css: SILHOUETTE_CSS },
  {
    fileName: "adaptive-foreground.png",
    sizePx: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    css: NO_BACKGROUND_CSS,
  },
  {
    fileName: "adaptive-monochrome.png",
    sizePx: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    css: SILHOUETTE_CSS,
  },
];

const logoSvg = readFileSync(`${ICON_DIRECTORY}/logo.svg`, "utf8");

const writeIcon = async ({ fileName, sizePx, logoScale, css }: Icon): Promise<void> => {
  const marginPx = Math.round((sizePx * (1 - logoScale)) / 2);
  await sharp(Buffer.from(logoSvg.replace("</svg>", `<style>${css}</style></svg>`)))
    .resize(sizePx - 2 * marginPx)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: "transparent",
    })
    .toFile(`${ICON_DIRECTORY}/${fileName}`);
};

void Promise.all(ICONS.map(writeIcon));
