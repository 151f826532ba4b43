import { Refusal } from "@/utils/functions/problem";
import { logError, readLog } from "@/utils/services/logger";

test("the log holds an error's kind and its causes, and none of its text", () => {
  const cause = Object.assign(new SyntaxError('near "my secret\nat 12:30\n"'), {
    code: "E_PARSE",
  });
  logError(
    "restore",
    new Refusal({ code: "badDate", text: "my secret" }, { cause }),
  );
  logError("share", "my secret");
  expect(readLog()).toMatch(
    /restore: Error badDate[^]*caused by SyntaxError E_PARSE/,
  );
  expect(readLog()).not.toMatch(/secret|at 12:30/);
});
