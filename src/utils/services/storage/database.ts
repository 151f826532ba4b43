import { createDatabase } from "@/utils/services/storage/createDatabase";
import { device } from "@/utils/services/storage/device";

/** The one database that every section shares. */
export const database = createDatabase(device);
