import { useTranslation } from "react-i18next"
import type { ViewProps } from "react-native"

/** Returns the props that let a screen reader user, who cannot hold a key, latch it. */
export function useLatchAction(
  isOpen: boolean,
  toggleLatch: () => void,
): ViewProps {
  const { t } = useTranslation()
  return {
    accessible: true,
    role: "button",
    accessibilityHint: isOpen ? undefined : t("panel.talkHint"),
    accessibilityActions: [
      {
        name: "activate",
        label: isOpen ? t("panel.unlatch") : t("panel.latch"),
      },
    ],
    // TalkBack's double-tap arrives as the action, and VoiceOver's as the tap.
    onAccessibilityAction: toggleLatch,
    onAccessibilityTap: toggleLatch,
  }
}
