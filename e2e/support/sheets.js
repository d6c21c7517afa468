import { readFileSync } from "node:fs";
import path from "node:path";

const CASES_DIRECTORY = path.join(__dirname, "../../server/test/sheets/cases");
const FONT_PATH =
  require.resolve("@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf");

/** Returns a labelled sheet of the server's tests, and the local time at which to scan it. */
export function getSheetCase(name) {
  const { scanDate } = JSON.parse(readFileSync(path.join(CASES_DIRECTORY, `${name}.json`)));
  return { imagePath: path.join(CASES_DIRECTORY, `${name}.jpg`), now: `${scanDate}T15:00` };
}

export function createTableHtml([headerCells, ...rows]) {
  const createRow = (cells, tag) =>
    `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join("")}</tr>`;
  const bodyRows = rows.map((cells) => createRow(cells, "td"));
  return `<table>${createRow(headerCells, "th")}${bodyRows.join("")}</table>`;
}

/** Prints `bodyHtml` on an A4 page in the app's font, and returns it as a file for pickPhotos. */
export async function renderSheet(browser, bodyHtml) {
  const page = await browser.newPage({ viewport: { width: 1414, height: 2000 } });
  await page.setContent(`
    <!doctype html>
    <style>
      @font-face {
        font-family: Sheet;
        src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, "base64")});
      }
      body { margin: 110px; font: 32px/1.7 Sheet; color: #222; background: #fbfaf6; }
      h1 { font-size: 56px; font-weight: normal; text-align: center; }
      h2 { font-size: 38px; font-weight: normal; margin-bottom: 0; }
      header { text-align: right; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 12px 20px; border: 2px solid #222; font-weight: normal; }
    </style>
    ${bodyHtml}`);
  await page.evaluate(() => document.fonts.load("32px Sheet"));
  const buffer = await page.screenshot({ type: "jpeg", quality: 90 });
  await page.close();
  return { name: "sheet.jpg", mimeType: "image/jpeg", buffer };
}
