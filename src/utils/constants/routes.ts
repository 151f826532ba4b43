import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type Routes = {
  Tabs: { screen: string } | undefined;
  EntryEditor: { id?: string; typedKey?: string; category?: string };
  NoteEditor: { id?: string; category?: string };
  MemoryEditor: { id?: string };
  TodoEditor: { id?: string };
  CategoryEditor: { mode: "rename" | "merge" };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
