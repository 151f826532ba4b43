import { createNavigationContainerRef } from "@react-navigation/native";
import type { Routes } from "@/utils/constants/routes";

/** Navigates from outside the screens. */
export const navigation = createNavigationContainerRef<Routes>();
