import { create } from "zustand";
import { database } from "@/common/services/database";
import { sendExport } from "@/features/Transfer/services/sendExport";
import { datedFileName } from "@/utils/functions/fileNames";
import { surestDestination } from "@/utils/services/files/handOver";
import { logAs } from "@/utils/services/logger";

/** Whether storage holds damaged text that was set aside. */
export const useSetAside = create(() => ({ hasText: false }));

export const lookForSetAside = (): Promise<void> =>
  database
    .transact(async ({ findSetAside }) =>
      useSetAside.setState({ hasText: (await findSetAside()).length > 0 }),
    )
    .catch(logAs("look for set-aside text"));

/** Hands over all such text as it was found, each under a line with its key. */
export const saveSetAside = (): Promise<boolean> => {
  const file = database.transact(async ({ findSetAside }) => {
    let content = "";
    for (const { key, read } of await findSetAside()) {
      content += `#! ${key}\n${(await read()) ?? ""}\n`;
    }
    const name = datedFileName("damaged-text", "txt", new Date());
    return { name, content, mimeType: "text/plain" };
  });
  return sendExport(file, surestDestination);
};
