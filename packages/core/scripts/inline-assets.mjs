// Copies the pictures and the print font out of their packages into git-ignored modules, so that they work offline.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as readFont } from 'fontkit';
import { optimize } from 'svgo';
import { PICTURE_IDS } from '../src/pictures/catalogue.ts';

const require = createRequire(import.meta.url);

function writeModule(path, credit, name, type, value) {
  const source = `// Written by scripts/inline-assets.mjs. ${credit}\nexport const ${name}: ${type} = ${JSON.stringify(value)};\n`;
  const file = new URL(`../src/${path}.generated.ts`, import.meta.url);
  // Another build may be reading it.
  if (!existsSync(file) || readFileSync(file, 'utf8') !== source) writeFileSync(file, source);
}

// Drawn in OpenMoji's style and colours: it has no glue, its pause sign is too faint for a pupil to point at,
// and this package's `scroll` is a mouse wheel.
const outlined = (body) => ({
  body: `<g stroke="#000" stroke-width="2" stroke-linejoin="round" stroke-linecap="round">${body}</g>`,
});
const icons = {
  ...require('@iconify-json/openmoji/icons.json').icons,
  'glue-stick':
    outlined(`<path fill="#fff" d="M20 21v-8q0-4 4-4h8q4 0 4 4v8z"/><path fill="#d0cfce" d="M18 21h20v5H18z"/>
<path fill="#fcea2b" d="M16 26h24v29H16z"/><path fill="#ea5a47" d="M17 55h22v9H17zM45 46q0-3 3-3h14q3 0 3 3v18H45z"/>
<path d="M22 58v3M28 58v3M34 58v3"/><path fill="#fff" d="M28 32q-5 8-5 11a5 5 0 0 0 10 0q0-3-5-11z"/>`),
  scroll: outlined(`<path fill="#f4aa41" d="M15 11q-5 0-5 6v5h12V11zM24 61h33q5 0 5-6v-5H24z"/>
<path fill="#fff" d="M15 11h33q5 0 5 6v33H30v5q0 6-5 6t-5-6V17q0-6-5-6z"/><path d="M27 22h19M27 30h19M27 38h13"/>`),
  'pause-button': outlined('<circle fill="#92d3f5" cx="36" cy="36" r="25"/><path d="M26 25h6v22h-6zM40 25h6v22h-6z"/>'),
};
const unknown = PICTURE_IDS.filter((id) => !icons[id]);
if (unknown.length > 0) throw new Error(`OpenMoji has no ${unknown.join(', ')}. Correct pictures/catalogue.ts.`);
// Finer digits are two fifths of the pictures' download. Without them, a few arcs move by up to a hundredth of a picture.
const ROUNDING = { floatPrecision: 1, plugins: ['convertPathData'] };
const rounded = (body) => optimize(`<svg>${body}</svg>`, ROUNDING).data.replace(/^<svg>|<\/svg>$/g, '');
const art = Object.fromEntries(PICTURE_IDS.map((id) => [id, rounded(icons[id].body)]));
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
