import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import type { KeyValueStore } from "@/utils/services/storage/types";

export const keyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  forgetsUnreadKeys: Platform.OS === "ios",
};
