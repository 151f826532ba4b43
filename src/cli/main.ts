import { CHECK_FILE_USAGE, checkFile } from "@/cli/checkFile";
import { Refusal } from "@/utils/functions/problem";
import { describeProblem } from "@/utils/translates/i18n";

const SERVE_USAGE = "Usage: personal-diary-todo [--port NUMBER]";

const fail = (error: unknown) => {
  const message =
    error instanceof Refusal
      ? describeProblem(error.problem)
      : (error as Error).message;
  process.stderr.write(`${message}\n`);
  process.exitCode = 1;
};

const args = process.argv.slice(2);

// A reader such as `head` may stop before the output ends.
process.stdout.on("error", () => undefined);
try {
  if (args.includes("--help") || args.includes("-h")) {
    process.stdout.write(`${SERVE_USAGE}\n${CHECK_FILE_USAGE}\n`);
  } else if (args[0] === "check-file") {
    process.stdout.write(`${JSON.stringify(checkFile(args.slice(1)))}\n`);
  } else {
    // Loading Node's server would slow check-file down.
    import("@/cli/serve").then(({ serve }) => serve(args)).catch(fail);
  }
} catch (error) {
  fail(error);
}
