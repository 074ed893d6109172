import { createInterface } from 'node:readline';
import { z } from 'zod';

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error).replaceAll('\n', ' ');
  return error instanceof Error ? error.message : String(error);
}

/** Writes one JSON line per input line. An invalid line is reported on stderr and sets exit code 1. */
export function transformJsonLines<Input>(
  inputSchema: z.ZodType<Input>,
  computeOutput: (input: Input) => unknown,
): void {
  let lineNumber = 0;
  createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
    lineNumber++;
    // Trimming also removes a byte order mark.
    const json = line.trim();
    if (json === '') return;
    try {
      console.log(JSON.stringify(computeOutput(inputSchema.parse(JSON.parse(json)))));
    } catch (error) {
      console.error(`line ${lineNumber}: ${describeError(error)}`);
      process.exitCode = 1;
    }
  });
}
