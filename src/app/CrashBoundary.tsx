import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { useBaseStyles } from "@/common/styles/useBaseStyles";

type CrashScreenProps = { onRetry: () => void };

const CrashScreen = ({ onRetry }: CrashScreenProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  return (
    <ScreenFrame>
      <View style={base.empty}>
        <Text role="heading" style={base.heading}>
          {t("crash.title")}
        </Text>
        <Text style={base.text}>{t("crash.detail")}</Text>
        <ActionButton
          mode="contained"
          label={t("crash.retry")}
          onPress={onRetry}
        />
      </View>
    </ScreenFrame>
  );
};

export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
