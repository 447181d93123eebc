import { chromium } from '@playwright/test';
import { ARTWORK } from '../icons/artwork';
import { getChromiumLaunchOptions } from '../server/chromium';

// Renders the launcher, notification and launch screen images of both native projects.

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Orderfolio/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_POINTS = 288;

const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, svg: ARTWORK.roundedSquare },
  { type: 'mipmap', name: 'ic_launcher_round', sizeDp: 48, svg: ARTWORK.circle },
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, svg: ARTWORK.adaptiveForeground },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, svg: ARTWORK.notification },
  { type: 'drawable', name: 'launch_icon', sizeDp: LAUNCH_ICON_POINTS, svg: ARTWORK.launch },
];

interface IconFile {
  path: string;
  sizePixels: number;
  svg: string;
  /** Omits the alpha channel, which the App Store rejects in the main icon. */
  isOpaque?: boolean;
}

const ICON_FILES: IconFile[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ type, name, sizeDp, svg }) => ({
      path: `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
      sizePixels: sizeDp * scale,
      svg,
    }))
  ),
  ...[2, 3].map((scale) => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePixels: LAUNCH_ICON_POINTS * scale,
    svg: ARTWORK.launch,
  })),
  {
    path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    svg: ARTWORK.square,
    isOpaque: true,
  },
  { path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIconDark.png`, sizePixels: 1024, svg: ARTWORK.darkForeground },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { path, sizePixels, svg, isOpaque } of ICON_FILES) {
      await page.setViewportSize({ width: sizePixels, height: sizePixels });
      await page.setContent(`<!doctype html><style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({ path, omitBackground: !isOpaque });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${ICON_FILES.length} images`);
}

void generateIcons();
