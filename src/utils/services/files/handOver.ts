import { explainError, tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import type { OutgoingFile } from "@/utils/services/files/types";
import { Cancelled } from "@/utils/services/pacing";

export type Destination = "share" | "folder";

/** Saving to a folder is confirmed, so it comes first where there is one. */
export const surestDestination: Destination = files.saveToFolder
  ? "folder"
  : "share";

/** "offered": shared or downloaded, so nothing tells whether it was kept. */
export type HandedOver = {
  how: "saved" | "offered";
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
    if (destination === "share") {
      await files.share(file);
      return { how: "offered", name: file.name };
    }
    const name = await files.saveToFolder?.(file);
    return name ? { how: "saved", name } : undefined;
  } catch (error) {
    if (!(error instanceof Cancelled)) {
      void tell(failureTitle, explainError(error, "fileNotWritten"));
    }
    return undefined;
  }
};
