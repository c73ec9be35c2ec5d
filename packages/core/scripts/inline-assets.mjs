// Copies the pictures and the print font out of their packages into git-ignored modules, so that they work offline.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as readFont } from 'fontkit';
import { PICTURE_IDS } from '../src/pictures/catalogue.ts';

const require = createRequire(import.meta.url);

function writeModule(path, credit, name, type, value) {
  const source = `// Written by scripts/inline-assets.mjs. ${credit}\nexport const ${name}: ${type} = ${JSON.stringify(value)};\n`;
  writeFileSync(new URL(`../src/${path}.generated.ts`, import.meta.url), source);
}

const { icons } = require('@iconify-json/openmoji/icons.json');
const unknown = PICTURE_IDS.filter((id) => !icons[id]);
if (unknown.length > 0) throw new Error(`OpenMoji has no ${unknown.join(', ')}. Correct pictures/catalogue.ts.`);
const art = Object.fromEntries(PICTURE_IDS.map((id) => [id, icons[id].body]));
writeModule('pictures/art', 'OpenMoji, CC BY-SA 4.0.', 'ART', 'Record<string, string>', art);

const FONT_CREDIT = 'Lexend, SIL Open Font License 1.1.';
const fontFile = (style) => readFileSync(require.resolve(`@expo-google-fonts/lexend/${style}/Lexend_${style}.ttf`));
const files = { regular: fontFile('400Regular'), bold: fontFile('600SemiBold') };
const eachWeight = (convert) => ({ regular: convert(files.regular), bold: convert(files.bold) });

/** Each character's advance, in ems. */
function widthsOf(file) {
  const font = readFont(file);
  const drawn = font.characterSet.filter((code) => code >= 32 && font.hasGlyphForCodePoint(code));
  return Object.fromEntries(drawn.map((code) => [code, font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm]));
}

const base64 = eachWeight((file) => file.toString('base64'));
writeModule('print/fonts', FONT_CREDIT, 'FONTS', "Record<'regular' | 'bold', string>", base64);
const widths = eachWeight(widthsOf);
writeModule('print/widths', FONT_CREDIT, 'WIDTHS', "Record<'regular' | 'bold', Record<number, number>>", widths);
