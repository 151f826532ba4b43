import { explainError, tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import type { OutgoingFile } from "@/utils/services/files/types";
import { Cancelled } from "@/utils/services/pacing";

export type Destination = "share" | "folder";

/** "offered": the share dialog cannot tell whether the user kept the file. */
export type HandedOver = {
  how: "saved" | "downloaded" | "offered";
  name: string;
};

/**
 * Hands a file to the user. Resolves to nothing on cancel, and on a failure,
 * whose cause it shows under `failureTitle`.
 */
export const handOver = async (
  pending: OutgoingFile | Promise<OutgoingFile>,
  destination: Destination,
  failureTitle: string,
): Promise<HandedOver | undefined> => {
  try {
    const file = await pending;
    if (destination === "share")
      return { how: await files.share(file), name: file.name };
    const name = await files.saveToFolder?.(file);
    return name ? { how: "saved", name } : undefined;
  } catch (error) {
    if (!(error instanceof Cancelled)) {
      void tell(failureTitle, explainError(error, "fileNotWritten"));
    }
    return undefined;
  }
};
