// Renders the app icon, splash image and map markers in assets/ with Chromium.
// Usage: CHROMIUM_PATH=/path/to/chromium node scripts/generateImages.mjs
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import typescript from 'typescript';

/** @typedef {{ path: string, size: number, scales: number[], html: string }} ImageDefinition */

const iconDirectory = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const iconFonts = ['Ionicons', 'MaterialCommunityIcons'].map((family) => ({
  family,
  glyphs: JSON.parse(readFileSync(`${iconDirectory}/glyphmaps/${family}.json`, 'utf8')),
}));
const mascot = readFileSync('assets/mascot.svg', 'utf8');
const { colors } = await importConstants('src/constants/colors.ts');
const { categoryIcons, markerSizes } = await importConstants('src/constants/markers.ts');

/** @param {string} path A TypeScript module without runtime imports. */
function importConstants(path) {
  const source = typescript.transpile(readFileSync(path, 'utf8'), {
    module: typescript.ModuleKind.ESNext,
  });
  return import(`data:text/javascript,${encodeURIComponent(source)}`);
}

/** @type {(family: string, path: string) => string} */
const createFontFace = (family, path) =>
  `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(path, 'base64')}) }`;

/**
 * @param {string} icon A name from the first of `iconFonts` that has it, as in the app's `Icon`.
 * @param {number} size
 */
function renderIcon(icon, size) {
  const font = iconFonts.find(({ glyphs }) => icon in glyphs);
  if (!font) throw new Error(`No icon font has icon=${icon}.`);
  return `<span style="font: ${size}px/1 ${font.family}">${String.fromCodePoint(font.glyphs[icon])}</span>`;
}

/** @type {(name: string, size: number, style: string, content: string) => ImageDefinition} */
const defineMarker = (name, size, style, content) => ({
  path: `assets/markers/${name}`,
  size,
  scales: [1, 2, 3],
  html: `<div class="disc" style="width: ${size - 6}px; height: ${size - 6}px; ${style}">${content}</div>`,
});

/** @type {(name: string, size: number, icon: string, style: string) => ImageDefinition} */
const defineIconMarker = (name, size, icon, style) =>
  defineMarker(name, size, style, renderIcon(icon, Math.round((size - 6) / 2)));

/** @type {(name: string, mascotSize: number, style: string) => ImageDefinition} */
const defineBrandImage = (name, mascotSize, style) => ({
  path: `assets/${name}`,
  size: 1024,
  scales: [1],
  html: `<div class="brand" style="${style}"><div style="width: ${mascotSize}px">${mascot}</div></div>`,
});

const images = [
  defineBrandImage(
    'icon',
    1024,
    `width: 1024px; height: 1024px; background: ${colors.primaryFill}`,
  ),
  // Launchers mask an adaptive icon to its central 66%; the disc stays inside that area.
  defineBrandImage(
    'adaptive-icon',
    560,
    `width: 600px; height: 600px; border-radius: 50%; background: ${colors.cream}`,
  ),
  defineBrandImage(
    'splash-icon',
    960,
    `width: 1024px; height: 1024px; border-radius: 50%; background: ${colors.cream}`,
  ),
  // Android draws only the alpha channel of a notification icon.
  {
    path: 'assets/notification-icon',
    size: 96,
    scales: [1],
    html: `<div style="display: flex; color: white">${renderIcon('paw', 88)}</div>`,
  },
  ...Object.entries(categoryIcons).flatMap(([category, icon]) => {
    const color = colors[category];
    return [
      defineIconMarker(category, markerSizes.regular, icon, `background: ${color}`),
      defineIconMarker(
        `${category}_selected`,
        markerSizes.selected,
        icon,
        `background: ${color}; border-width: 3px`,
      ),
      defineIconMarker(
        `${category}_approximate`,
        markerSizes.regular,
        icon,
        `color: ${color}; background: white; border: 2px dashed ${color}`,
      ),
    ];
  }),
  defineIconMarker(
    'walk_pin',
    markerSizes.regular,
    'footsteps',
    `color: ${colors.onCream}; background: ${colors.deepCream}; border-color: ${colors.onCream}; border-radius: 10px`,
  ),
  defineIconMarker(
    'lost_dog',
    markerSizes.selected,
    'paw',
    `background: ${colors.danger}; border-width: 3px`,
  ),
  defineIconMarker('sighting', markerSizes.regular, 'eye', `background: ${colors.primary}`),
  defineIconMarker(
    'point',
    markerSizes.selected,
    'paw',
    `background: ${colors.primary}; border-width: 3px`,
  ),
];

const stylesheet = `
  ${iconFonts.map(({ family }) => createFontFace(family, `${iconDirectory}/Fonts/${family}.ttf`)).join('')}
  body { margin: 0 }
  main, .disc, .brand { display: flex; align-items: center; justify-content: center; box-sizing: border-box }
  .disc { color: white; border: 2px solid white; border-radius: 50%; box-shadow: 0 1px 2px rgba(26, 26, 26, 0.35) }
  .brand { align-items: flex-end; overflow: hidden }
  svg { display: block; width: 100%; height: auto }`;

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const scale of [1, 2, 3]) {
  const page = await browser.newPage({
    deviceScaleFactor: scale,
    viewport: { width: 1024, height: 1024 },
  });
  await page.setContent(`<style>${stylesheet}</style><main></main>`);
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  for (const { path, size, html } of images.filter((image) => image.scales.includes(scale))) {
    await page
      .locator('main')
      .evaluate(
        (main, content) => (main.outerHTML = content),
        `<main style="width: ${size}px; height: ${size}px">${html}</main>`,
      );
    await page.screenshot({
      path: `${path}${scale === 1 ? '' : `@${scale}x`}.png`,
      clip: { x: 0, y: 0, width: size, height: size },
      omitBackground: true,
    });
  }
}
await browser.close();
