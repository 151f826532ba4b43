import { showToast } from "@/utils/services/feedback";
import { type Destination, handOver } from "@/utils/services/files/handOver";
import type { OutgoingFile } from "@/utils/services/files/types";
import { t } from "@/utils/translates/i18n";

/** Hands an export to the user. Resolves to false on cancel or failure. */
export const sendExport = async (
  pending: OutgoingFile | Promise<OutgoingFile>,
  destination: Destination = "share",
): Promise<boolean> => {
  const sent = await handOver(pending, destination, t("export.failed"));
  if (sent?.how === "saved") showToast({ message: t("export.saved", sent) });
  return !!sent;
};
