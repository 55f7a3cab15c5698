import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a built entry under plain Node, with only the variables in `env`. */
export function spawnServer(script, { cwd, env }) {
  const child = spawn(process.execPath, [script], { cwd, env });
  const logs = [];
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const lines = createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    logs,
    /** A promise. */
    exitCode,
    sendSignal: (signal) => child.kill(signal),
    /** Resolves to the first log entry with `message`. Rejects with stderr if the process exits. */
    waitForLog: (message) =>
      new Promise((resolve, reject) => {
        function checkLogs() {
          const entry = logs.find(({ msg }) => msg === message);
          if (entry) resolve(entry);
          else lines.once('line', checkLogs);
        }
        checkLogs();
        void exitCode.then((code) => reject(new Error(`Exit code ${code}: ${stderr}`)));
      }),
  };
}
