import { recognizePage } from "../document/image/recognizePage.js";
import { recognizePdfPage } from "../document/pdf/recognizePdfPage.js";

/**
 * Resolves to the Document of a ReadInput. `runTask(name, input)` runs an export of worker.js.
 *
 * @param {import("./engine.js").ReadInput} input
 */
export async function readDocument({ type, pages }, runTask) {
  if (type === "text") return runTask("parseTextDocument", pages[0].text);
  const recognizedPages = await Promise.all(
    pages.map((page) =>
      type === "pdf" ? recognizePdfPage(page, runTask) : recognizePage(page.jpeg, runTask)
    )
  );
  return runTask("buildDocument", recognizedPages);
}
