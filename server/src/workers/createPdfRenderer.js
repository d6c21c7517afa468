import { ProblemError } from "../problems.js";
import { createWorkerPool } from "./createWorkerPool.js";

const RENDER_TIMEOUT_MS = 15_000;
const MAX_WASM_BYTES = 192 * 1024 * 1024;
const WASM_PAGE_BYTES = 64 * 1024;

/**
 * Starts the worker that renders PDFs. It is a process, because a small PDF can expand without
 * bound, and V8 limits WebAssembly memory only for a whole process.
 */
export async function createPdfRenderer({ timeoutMs = RENDER_TIMEOUT_MS } = {}) {
  const pool = await createWorkerPool({
    workerUrl: new URL("./pdfWorker.js", import.meta.url),
    workerCount: 1,
    taskTimeoutMs: timeoutMs,
    runtime: "child_process",
    serialization: "advanced",
    execArgv: [`--wasm-max-mem-pages=${MAX_WASM_BYTES / WASM_PAGE_BYTES}`],
    // This replaces the environment, so the process has none of the server's secrets. A fixed
    // threshold makes glibc return freed page buffers to the system.
    env: { MALLOC_MMAP_THRESHOLD_: "131072" }
  });

  /**
   * Resolves to `{ pages, pageCount }`. Rejects with a ProblemError or `signal.reason`. Clients
   * take turns, so one client's slow PDFs delay another's by a single timeout.
   */
  async function renderPdf(pdf, firstPageIndex, { clientKey, signal } = {}) {
    const runRenderTask = (runTask) => runTask("renderPdf", { pdf, firstPageIndex });
    try {
      return await pool.runJob(runRenderTask, signal, clientKey);
    } catch (cause) {
      signal?.throwIfAborted();
      // An error loses its class between processes.
      if (cause.name === "ProblemError") throw new ProblemError(cause.code, cause.message);
      const detail = `pdf could not be rendered in ${timeoutMs} ms and ${MAX_WASM_BYTES} bytes`;
      throw new ProblemError("pdfTooComplex", detail, { cause });
    }
  }

  return { renderPdf, close: pool.close };
}
