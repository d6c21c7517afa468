import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

/**
 * Runs an entry in a child process on a free loopback port. Resolves, once it listens, to
 * `{ url, pid, logLines, stop }`; `stop()` sends SIGTERM and resolves to the exit code.
 * `coreCount` pins the process to that many cores, and needs Linux's taskset.
 */
export async function spawnServer({ entry = "src/index.js", environment, coreCount }) {
  const pinCommand = coreCount ? ["taskset", "--cpu-list", `0-${coreCount - 1}`] : [];
  const [command, ...commandArguments] = [...pinCommand, process.execPath, entry];
  const child = spawn(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...environment }
  });
  const exitCode = once(child, "close").then(([code]) => code);
  const logLines = [];

  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        logLines.push(line);
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
      });
    }
    exitCode.then((code) => {
      reject(new Error(`${entry} exited with code ${code}: ${logLines.join("\n")}`));
    }, reject);
  });

  function stop() {
    child.kill("SIGTERM");
    return exitCode;
  }
  return { url: `http://127.0.0.1:${port}`, pid: child.pid, logLines, stop };
}
