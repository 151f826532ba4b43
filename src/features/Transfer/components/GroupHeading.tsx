import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { ActionButton } from "@/common/components/ActionButton";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { StoredRecord } from "@/core/records/types";
import { ChoiceForAll } from "@/features/Transfer/components/ChoiceForAll";
import type { PreviewProps } from "@/features/Transfer/components/previewProps";
import type { Group } from "@/features/Transfer/services/previewRows";
import { usePreviewStyles } from "@/features/Transfer/styles/usePreviewStyles";

type GroupHeadingProps<Item extends StoredRecord> = PreviewProps<Item> & {
  group: Group<Item>;
  /** Given while the group shows all of its many rows. */
  onShorten?: () => void;
};

/** A group's name, and the choice that holds for all of its rows. */
export const GroupHeading = <Item extends StoredRecord>({
  session,
  plan,
  group: { name, count },
  onShorten,
}: GroupHeadingProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = usePreviewStyles();
  const { isRemovingMissing, isAddingOnly } = useStore(
    session.store,
    (state) => state.decisions,
  );
  return (
    <View style={[base.listRow, styles.heading]}>
      <View style={base.row}>
        <Text role="heading" style={[base.heading, base.fill]}>
          {t(`import.group.${name}`, { total: count })}
        </Text>
        {onShorten && (
          <ActionButton label={t("import.showFewer")} onPress={onShorten} />
        )}
      </View>
      {!isAddingOnly &&
        (name === "conflicts" || (name === "kept" && count > 1)) && (
          <ChoiceForAll session={session} rows={plan[name]} />
        )}
      {!isAddingOnly && name === "missing" && (
        <SwitchRow
          label={t("import.removeMissing", { count })}
          isOn={!!isRemovingMissing}
          onChange={(isOn) => session.decide({ isRemovingMissing: isOn })}
        />
      )}
    </View>
  );
};
