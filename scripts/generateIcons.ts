/** Renders the app icons and the splash image into assets/images with the Chromium on PATH. */
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import which from 'which';

interface IconVariant {
  fileName: string;
  /** Size of the logo relative to the store icon. */
  scale: number;
  fill: string;
  /** Without it, the image has a transparent background. */
  background?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const SIZE_PX = 1024;
const GRADIENT_FILL = 'url(#depth)';
/** Keeps the logo inside the central circle that Android never masks (66 of 108 dp). */
const ADAPTIVE_SCALE = 0.62;
const PNG_COLOR_TYPE = { rgb: 2, rgba: 6 } as const;

const VARIANTS: IconVariant[] = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: 'icon.png', scale: 1, fill: GRADIENT_FILL, background: '#05080C' },
  { fileName: 'adaptive-icon.png', scale: ADAPTIVE_SCALE, fill: GRADIENT_FILL },
  { fileName: 'monochrome-icon.png', scale: ADAPTIVE_SCALE, fill: '#FFFFFF' },
  { fileName: 'splash.png', scale: 1.15, fill: GRADIENT_FILL },
];

const SECTOR_PATH = 'M430 212L138 700A736 736 0 0 0 886 700L594 212A168 168 0 0 1 430 212Z';
const TRAIL_PATH = 'M556 362C410 352 378 492 512 532S630 724 440 700';

function createIconSvg({ scale, fill, background = 'none' }: IconVariant): string {
  return `<svg viewBox="0 0 1024 1024" style="position:fixed;inset:0">
    <radialGradient id="depth" cx="512" cy="66" r="770" gradientUnits="userSpaceOnUse">
      <stop offset="0.15" stop-color="#8CF2E5"/>
      <stop offset="0.55" stop-color="#3FD9C9"/>
      <stop offset="1" stop-color="#0E9C93"/>
    </radialGradient>
    <mask id="trail">
      <rect width="1024" height="1024" fill="white"/>
      <path d="${TRAIL_PATH}" fill="none" stroke="black" stroke-width="30"/>
      <circle cx="556" cy="362" r="44"/>
      <circle cx="512" cy="532" r="44"/>
      <circle cx="440" cy="700" r="54"/>
      <circle cx="440" cy="700" r="24" fill="white"/>
    </mask>
    <rect width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale})" transform-origin="512 512">
      <path d="${SECTOR_PATH}" fill="${fill}" stroke="${fill}" stroke-width="56"
        stroke-linejoin="round" mask="url(#trail)"/>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: which.sync('chromium') });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const variant of VARIANTS) {
    await page.setContent(createIconSvg(variant));
    const image = PNG.sync.read(await page.screenshot({ omitBackground: true }));
    const colorType = variant.background ? PNG_COLOR_TYPE.rgb : PNG_COLOR_TYPE.rgba;
    writeFileSync(
      path.join(OUTPUT_DIRECTORY, variant.fileName),
      PNG.sync.write(image, { colorType }),
    );
  }
  await browser.close();
}

void generateIcons();
