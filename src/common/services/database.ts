import { createDatabase } from "@/core/storage/createDatabase";
import { keyValueStore } from "@/utils/services/storage/keyValueStore";

/** The one database that every section shares. */
export const database = createDatabase(keyValueStore);
