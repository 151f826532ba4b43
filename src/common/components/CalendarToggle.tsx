import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { SwitchRow } from "@/common/components/SwitchRow";
import { requestCalendarAccess } from "@/common/services/calendarAccess";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { calendar } from "@/utils/services/calendar/calendar";

type CalendarToggleProps = { isOn: boolean; onChange: (isOn: boolean) => void };

/** Asks for calendar access when turned on, and turns off again if refused. */
export const CalendarToggle = ({ isOn, onChange }: CalendarToggleProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const [isDenied, setIsDenied] = useState(false);
  if (!calendar)
    return <Text style={base.muted}>{t("calendar.unavailable")}</Text>;
  const handleChange = async (isWanted: boolean) => {
    const isGranted = isWanted && (await requestCalendarAccess());
    setIsDenied(isWanted && !isGranted);
    onChange(isGranted);
  };
  return (
    <>
      <SwitchRow
        label={t("calendar.add")}
        hint={t("calendar.syncHint")}
        isOn={isOn}
        onChange={handleChange}
      />
      {isDenied && (
        <Text role="alert" style={base.error}>
          {t("problem.calendarDenied")}
        </Text>
      )}
    </>
  );
};
