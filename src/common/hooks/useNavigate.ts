import { useNavigation } from "@react-navigation/native";
import type { ScreenProps } from "@/utils/constants/routes";

/** Navigates from any tab to one of the stack's screens. */
export const useNavigate = () =>
  useNavigation<ScreenProps<"Tabs">["navigation"]>().navigate;
