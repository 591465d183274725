// Draws the PNG files in assets/: a page with a folded corner and a quotation mark.
import { chromium } from '@playwright/test';
import { LIGHT_COLORS } from '../src/theme/colors';
import { findChromium } from './findChromium';

const ICON_SIZE = 1024;
const PAGE_PATH = 'M340 212H604L752 360V744Q752 812 684 812H340Q272 812 272 744V280Q272 212 340 212Z';
const FOLD_PATH = 'M604 212V312Q604 360 652 360H752Z';

function drawQuotationMark(left: number): string {
  return `<path d="M${left} 596c0-76 36-128 104-154l14 28c-38 18-58 42-62 74a60 60 0 1 1-56 52z"/>`;
}

/** The quotation mark is cut out, so that the shape also works as a one-colour mask. */
function drawPage(scale: number): string {
  return `<mask id="page"><path d="${PAGE_PATH}" fill="#fff"/><path d="${FOLD_PATH}" fill="#999"/>
      ${drawQuotationMark(376)}${drawQuotationMark(528)}</mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <rect width="1024" height="1024" fill="#fff" mask="url(#page)"/></g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${LIGHT_COLORS.primary}"/>`;
}

const ICONS = {
  icon: drawBackground(0) + drawPage(1.08),
  // Android can crop an adaptive icon to a circle of 61% of its width.
  'adaptive-icon': drawPage(0.7),
  'splash-icon': drawBackground(230) + drawPage(1),
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [name, shapes] of Object.entries(ICONS)) {
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 1024 1024" display="block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();
