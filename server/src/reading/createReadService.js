import { buildCandidates } from "../candidates/buildCandidates.js";
import { MAX_CANDIDATE_COUNT } from "../limits.js";
import { ProblemError } from "../problems.js";
import { validatePage } from "./validatePage.js";

export function createReadService({ engine, quotas, queue }) {
  async function readPages({ pages, scanDate }, signal) {
    for (const [pageIndex, page] of pages.entries()) await validatePage(page, pageIndex);

    const printedSheet = await queue.schedule(
      async () => {
        // The cap bounds the bill, so only pages that reach the engine count.
        await quotas.consumeGlobalPages(pages.length);
        return engine.readSheet(pages, { scanDate, signal });
      },
      { pageCount: pages.length, signal }
    );

    const candidates = buildCandidates(printedSheet, scanDate);
    if (candidates.length > MAX_CANDIDATE_COUNT) {
      const detail = `pages hold ${candidates.length} events; the limit is ${MAX_CANDIDATE_COUNT}`;
      throw new ProblemError("tooManyCandidates", detail);
    }
    return candidates;
  }

  return {
    /**
     * Resolves to the candidates. `receiveRequest()` resolves to `{ pages, scanDate }`; it is
     * called only once the read is admitted, so a refused upload is never buffered.
     */
    readSheet({ clientAddress, receiveRequest, signal }) {
      return queue.admit(async () => {
        await quotas.consumeClientRead(clientAddress);
        return readPages(await receiveRequest(), signal);
      });
    }
  };
}
