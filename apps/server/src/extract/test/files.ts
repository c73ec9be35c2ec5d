// Small documents of each format, built in memory.
import { strToU8, zipSync } from 'fflate';

export const zip = (parts: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(parts).map(([path, text]) => [path, strToU8(text)])));

export const wordParagraph = (text: string) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
export const docx = (body: string) =>
  zip({
    'word/document.xml': `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
  });

export const odt = (body: string, manifest = '') =>
  zip({
    mimetype: 'application/vnd.oasis.opendocument.text',
    'META-INF/manifest.xml': manifest,
    'content.xml': `<office:document-content><office:body>${body}</office:body></office:document-content>`,
  });

export const shape = (text: string, placeholder?: string) =>
  `<p:sp>${placeholder ? `<p:ph type="${placeholder}"/>` : ''}<a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:sp>`;

/** `slides` maps each slide's file name to its shapes, in the order that they are shown. */
export function pptx(slides: [name: string, shapes: string][]) {
  const links = slides.map(([name]) => `<Relationship Id="${name}" Target="slides/${name}.xml"/>`);
  return zip({
    'ppt/presentation.xml': `<p:presentation>${slides.map(([name]) => `<p:sldId r:id="${name}"/>`).join('')}</p:presentation>`,
    'ppt/_rels/presentation.xml.rels': `<Relationships>${links.join('')}</Relationships>`,
    ...Object.fromEntries(slides.map(([name, shapes]) => [`ppt/slides/${name}.xml`, `<p:sld>${shapes}</p:sld>`])),
  });
}

/** A line of 10-point Courier, so each letter is 6 points wide. `y` runs down an 800-point page. */
export const at = (x: number, y: number, text: string) => `BT /Latin 10 Tf ${x} ${800 - y} Td (${text}) Tj ET`;
export const raised = (x: number, y: number, text: string) => `BT /Latin 6 Tf ${x} ${804 - y} Td (${text}) Tj ET`;
export const japanese = (text: string) =>
  `BT /Japanese 10 Tf 50 600 Td <${Buffer.from(text, 'utf16le').swap16().toString('hex')}> Tj ET`;

const FONTS = `/Latin << /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>
  /Japanese << /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H /DescendantFonts [<<
    /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /FontDescriptor << /FontName /HeiseiMin-W3 /Flags 6 >>
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>] >>`;

export function pdf(pages: string[][], trailer = '') {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${3 + index * 2} 0 R`).join(' ')}] >>`,
    ...pages.flatMap((lines, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Resources << /Font << ${FONTS} >> >> /Contents ${4 + index * 2} 0 R >>`,
      `<< /Length ${lines.join('\n').length} >>\nstream\n${lines.join('\n')}\nendstream`,
    ]),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R ${trailer} >>\n%%EOF\n`, 'latin1');
}
