import type { ImportPlan } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import type { ImportSession } from "@/features/Transfer/services/importStore";

/** For the parts of an import's preview. */
export type PreviewProps<Item extends StoredRecord> = {
  session: ImportSession<Item>;
  plan: ImportPlan<Item>;
};
