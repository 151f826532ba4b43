import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { ActionButton } from "@/common/components/ActionButton";
import { Field } from "@/common/components/Field";
import type { Section } from "@/common/services/section/createSection";
import { askAndUndo } from "@/common/services/section/undo";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { StoredRecord } from "@/core/records/types";
import { undoOfLastImport } from "@/features/Transfer/services/importRecords";
import type { ImportSession } from "@/features/Transfer/services/importStore";
import { logAs } from "@/utils/services/logger";

type SourceChooserProps<Item extends StoredRecord> = {
  section: Section<Item>;
  session: ImportSession<Item>;
  onUndone: () => void;
};

const PASTE_LINES = 8;

/** The first step of an import: a file, pasted text, or undoing the last one. */
export const SourceChooser = <Item extends StoredRecord>({
  section,
  session,
  onUndone,
}: SourceChooserProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { problem, pasted } = useStore(session.store);
  const [typed, setTyped] = useState(pasted ?? "");
  const [canUndo, setCanUndo] = useState(false);
  useEffect(
    () =>
      void section
        .canUndo("import")
        .then(setCanUndo, logAs("read the last import")),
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
          onPress={session.editPasted}
        />
      ) : (
        <>
          <Field
            multiline
            autoFocus
            label={t("import.pasted")}
            maxLines={PASTE_LINES}
            autoCapitalize="none"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <ActionButton
            mode="outlined"
            label={t("import.preview")}
            isDisabled={!typed.trim()}
            onPress={() => session.paste(typed)}
          />
        </>
      )}
      {canUndo && (
        <ActionButton
          icon="undo"
          label={t("import.undo")}
          onPress={async () =>
            (await askAndUndo(undoOfLastImport(section), "import")) &&
            onUndone()
          }
        />
      )}
    </ScrollView>
  );
};
