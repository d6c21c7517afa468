import { MAX_CANDIDATE_COUNT } from "../limits.js";
import { ProblemError } from "../problems.js";
import { createClientKey } from "../quotas/clientKey.js";
import { prepareInput } from "./prepareInput.js";

const encodeBase64 = (bytes) => Buffer.from(bytes).toString("base64");

function buildResponse(result, input) {
  const candidateCount = result.candidates.length;
  if (candidateCount > MAX_CANDIDATE_COUNT) {
    const detail = `pages hold ${candidateCount} events; the limit is ${MAX_CANDIDATE_COUNT}`;
    throw new ProblemError("tooManyCandidates", detail);
  }
  const pages = result.pages.map((page, pageIndex) => ({
    ...page,
    jpegBase64: input.type === "pdf" ? encodeBase64(input.pages[pageIndex].jpeg) : null
  }));
  return { ...result, pageCount: input.pageCount, pages };
}

export function createReadService({ engine, pdfRenderer, clientHashSecret, quotas, queue }) {
  /** A function of its own, so that the uploaded PDF is freed once its pages are rendered. */
  async function receiveInput({ receiveRequest, slot, clientKey, signal }) {
    const request = await receiveRequest();
    // The queue's timeout covers the wait for the PDF renderer as well as for the engine.
    const queueSignal = slot.startTimeout(signal);
    const input = await prepareInput(request, { pdfRenderer, clientKey, signal: queueSignal });
    return { input, scanDate: request.scanDate, queueSignal };
  }

  /**
   * Resolves to the response of POST /read. `receiveRequest()` resolves to the request's fields;
   * it is called only once the read is admitted, so a refused upload is never buffered.
   */
  async function readSheet({ clientAddress, receiveRequest, signal }) {
    const clientKey = createClientKey(clientAddress, clientHashSecret);
    const slot = queue.acquireSlot(clientKey);
    try {
      await quotas.consumeClientRead(clientKey);
      const { input, scanDate, queueSignal } = await receiveInput({
        receiveRequest,
        slot,
        clientKey,
        signal
      });
      await slot.waitForEngine(input.pages.length, queueSignal);
      // The cap bounds the bill, so only pages that reach the engine count.
      await quotas.consumeGlobalPages(input.pages.length);
      const result = await engine.readSheet(input, { scanDate, signal });
      return buildResponse(result, input);
    } finally {
      slot.release();
    }
  }

  return { readSheet };
}
