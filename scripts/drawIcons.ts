import { chromium } from '@playwright/test';

import { LIGHT_PALETTE } from '../src/constants/palette';
import { LAUNCH_OPTIONS } from '../test/support/chromium';

interface IconFile {
  name: string;
  size: number;
  /** The mark's width as a fraction of the image. */
  scale: number;
  color: string;
  background?: string;
}

const { brand, page: offWhite, tones } = LIGHT_PALETTE;
const ICON_BACKGROUND = `linear-gradient(${brand} 50%, ${tones.brand.onContainer} 50%)`;

const ICON_FILES: IconFile[] = [
  { name: 'icon', size: 1024, scale: 0.76, color: offWhite, background: ICON_BACKGROUND },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', size: 1024, scale: 0.54, color: offWhite },
  { name: 'splash', size: 1024, scale: 0.9, color: brand },
  { name: 'favicon', size: 48, scale: 1, color: brand },
];

/** A load-line mark: a ring crossed by a bar, under the deck line. */
function buildSvg({ size, scale, color, background = 'none' }: IconFile): string {
  const extent = 450 / scale;
  return `<svg width="${size}" height="${size}" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}"
    style="position: fixed; inset: 0; background: ${background}" fill="none" stroke="${color}" stroke-width="32">
    <circle r="131" /><path d="M -225 0 H 225 M -110 -205 H 110" />
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const icon of ICON_FILES) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildSvg(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
  await browser.close();
}

void drawIcons();
