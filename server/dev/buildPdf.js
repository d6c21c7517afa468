// Writes small PDFs for tests and benchmarks. Their Japanese font is named but not embedded.

export const A4_SIZE = [595, 842];

const buildFont = (encoding) => `<< /Type /Font /Subtype /Type0 /BaseFont /MS-Gothic
  /Encoding /${encoding} /DescendantFonts [<< /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Gothic
  /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 4 >> /W [231 389 500]
  /FontDescriptor << /Type /FontDescriptor /FontName /MS-Gothic /Flags 4 /Ascent 880 /Descent -120
  /FontBBox [0 -120 1000 880] /ItalicAngle 0 /CapHeight 700 /StemV 80 >> >>] >>`;

const FONTS = `/Font << /H ${buildFont("UniJIS-UCS2-HW-H")} /V ${buildFont("UniJIS-UCS2-V")} >>`;

/** Returns the operators that print `text`, with its baseline `y` points below the top of A4. */
export function drawText(text, x, y, { size = 12, isVertical = false } = {}) {
  const hex = Buffer.from(text, "utf16le").swap16().toString("hex");
  return `BT /${isVertical ? "V" : "H"} ${size} Tf ${x} ${A4_SIZE[1] - y} Td <${hex}> Tj ET\n`;
}

/** Returns the operators that draw a ruled table of `rows`, each an array of cell texts. */
export function drawTable(rows, { x, y, columnWidths, rowHeight = 22 }) {
  const drawCell = (text, rowIndex, columnIndex) => {
    const left = columnWidths.slice(0, columnIndex).reduce((sum, width) => sum + width, x);
    const bottom = y + (rowIndex + 1) * rowHeight;
    const border = `${left} ${A4_SIZE[1] - bottom} ${columnWidths[columnIndex]} ${rowHeight} re S\n`;
    return border + drawText(text, left + 3, bottom - 6);
  };
  return rows
    .flatMap((row, rowIndex) => row.map((text, index) => drawCell(text, rowIndex, index)))
    .join("");
}

/** Returns the operators that draw a page's `image` over all of A4. */
export const drawImage = () => `q ${A4_SIZE[0]} 0 0 ${A4_SIZE[1]} 0 0 cm /Image Do Q\n`;

function buildStream(data, entries = "") {
  const header = `<< ${entries} /Length ${Buffer.byteLength(data)} >>\nstream\n`;
  return Buffer.concat([header, data, "\nendstream"].map((part) => Buffer.from(part)));
}

function buildImage({ data, width, height, filter = "DCTDecode" }) {
  const format = `/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /${filter}`;
  return buildStream(data, `/Subtype /Image /Width ${width} /Height ${height} ${format}`);
}

function joinObjects(objects, trailerEntries) {
  let body = Buffer.from("%PDF-1.7\n");
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    const parts = [`${index + 1} 0 obj\n`, object, "\nendobj\n"].map((part) => Buffer.from(part));
    body = Buffer.concat([body, ...parts]);
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\n`;
  return Buffer.concat([body, Buffer.from(`${table}${trailer}startxref\n${body.length}\n%%EOF\n`)]);
}

/**
 * Each of `pages` is `{ content, contentEntries, image, size, entries }`, all optional. The
 * `entries` options are added to the dictionaries of the content stream, the page and the trailer.
 */
export function buildPdf(pages, { trailerEntries = "" } = {}) {
  const objects = ["<< /Type /Catalog /Pages 2 0 R >>", null];
  const addObject = (object) => `${objects.push(object)} 0 R`;
  const pageReferences = pages.map(
    ({ content = "", contentEntries, image, size = A4_SIZE, entries = "" }) => {
      const images = image ? `/XObject << /Image ${addObject(buildImage(image))} >>` : "";
      const contents = addObject(buildStream(content, contentEntries));
      return addObject(`<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size.join(" ")}]
        /Resources << ${FONTS} ${images} >> /Contents ${contents} ${entries} >>`);
    }
  );
  objects[1] = `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(" ")}] >>`;
  return joinObjects(objects, trailerEntries);
}
