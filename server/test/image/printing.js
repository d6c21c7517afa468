import { createRequire } from "node:module";
import sharp from "sharp";

// The server's own font for PDFs, so that the tests need no system font.
const FONT_PATH = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/biz-udgothic/400Regular/BIZUDGothic_400Regular.ttf"
);

/** Returns the SVG element of one line of `text`, whose top left corner is at (x, y). */
export async function printText(text, x, y, { size = 28, color = "black" } = {}) {
  const markup = `<span foreground="${color}">${text}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: `BIZ UDGothic ${size}`, fontfile: FONT_PATH, rgba: true }
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return `<image x="${x}" y="${y}" width="${info.width}" height="${info.height}"
    href="data:image/png;base64,${data.toString("base64")}"/>`;
}
