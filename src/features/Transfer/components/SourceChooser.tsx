import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { ActionButton } from "@/common/components/ActionButton";
import { Field } from "@/common/components/Field";
import type { Section } from "@/common/services/section/createSection";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { StoredRecord } from "@/core/records/types";
import { undoLastImport } from "@/features/Transfer/services/importRecords";
import type { ImportSession } from "@/features/Transfer/services/importStore";

type SourceChooserProps<Item extends StoredRecord> = {
  section: Section<Item>;
  session: ImportSession<Item>;
  onUndone: () => void;
};

/** The first step of an import: a file, pasted text, or undoing the last one. */
export const SourceChooser = <Item extends StoredRecord>({
  section,
  session,
  onUndone,
}: SourceChooserProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const problem = useStore(session.store, (state) => state.problem);
  const [pasted, setPasted] = useState<string>();
  const [canUndo, setCanUndo] = useState(false);
  useEffect(
    () =>
      void section.readHistory().then(
        ({ canUndoImport }) => setCanUndo(canUndoImport),
        () => undefined,
      ),
    [section],
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={base.gutter}
    >
      {problem && (
        <Text role="alert" style={[base.card, base.error]}>
          {problem}
        </Text>
      )}
      <Text style={base.text}>
        {t(`${section.definition.name}.importHint`)}
      </Text>
      <Text style={base.muted}>{t("import.promise")}</Text>
      <ActionButton
        mode="contained"
        icon="file-outline"
        label={t("import.chooseFile")}
        onPress={session.chooseFiles}
      />
      {pasted === undefined ? (
        <ActionButton
          mode="outlined"
          icon="content-paste"
          label={t("import.paste")}
          onPress={() => setPasted("")}
        />
      ) : (
        <>
          <Field
            multiline
            autoFocus
            label={t("import.pasted")}
            value={pasted}
            onChangeText={setPasted}
          />
          <ActionButton
            mode="outlined"
            label={t("import.preview")}
            isDisabled={!pasted.trim()}
            onPress={() => session.paste(pasted)}
          />
        </>
      )}
      {canUndo && (
        <ActionButton
          icon="undo"
          label={t("import.undo")}
          onPress={async () => (await undoLastImport(section)) && onUndone()}
        />
      )}
    </ScrollView>
  );
};
