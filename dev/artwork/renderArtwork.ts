/** Renders the app icon, splash and notification images into assets/images/. */
import path from "node:path"
import { chromium } from "@playwright/test"
import { getChromiumLaunchOptions } from "../chromium"

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../assets/images")

const CHARCOAL = "#1B1C1D"
const WHITE = "#FFFFFF"
const AMBER = "#FFB224"

/** Draws a headset around the origin, in a viewport of 100 × 100 units. */
function drawHeadset(scale: number, microphoneColor: string): string {
  return `
    <g transform="scale(${scale})" fill="${WHITE}">
      <g fill="none" stroke="${WHITE}" stroke-linecap="round">
        <path d="M -33 -6 V -9 A 33 33 0 0 1 33 -9 V -6" stroke-width="8" />
        <path d="M 33 18 V 22 A 17 17 0 0 1 16 39 H 8" stroke-width="5.5" />
      </g>
      <rect x="-44" y="-13" width="22" height="36" rx="9" />
      <rect x="22" y="-13" width="22" height="36" rx="9" />
      <rect x="-12" y="31.5" width="24" height="15" rx="7.5" fill="${microphoneColor}" />
    </g>`
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${CHARCOAL}" />`
}

const IMAGES = [
  {
    fileName: "icon.png",
    sizePx: 1024,
    shapes: drawBackground(0) + drawHeadset(0.66, AMBER),
  },
  // A launcher may mask all but the central 61% of an adaptive icon.
  {
    fileName: "adaptive-icon.png",
    sizePx: 1024,
    shapes: drawHeadset(0.46, AMBER),
  },
  {
    fileName: "splash-icon.png",
    sizePx: 512,
    shapes: drawBackground(22) + drawHeadset(0.66, AMBER),
  },
  // Android uses only the alpha channel of a notification icon.
  {
    fileName: "notification-icon.png",
    sizePx: 96,
    shapes: drawHeadset(0.94, WHITE),
  },
]

const browser = await chromium.launch(getChromiumLaunchOptions())
for (const { fileName, sizePx, shapes } of IMAGES) {
  const page = await browser.newPage({
    viewport: { width: sizePx, height: sizePx },
  })
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="-50 -50 100 100" style="display: block">${shapes}</svg></body>`,
  )
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, fileName),
    omitBackground: true,
  })
}
await browser.close()
