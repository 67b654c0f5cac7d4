import { useTranslation } from "react-i18next"
import type { ViewProps } from "react-native"
import { createActivationProps } from "./activationProps"

/** Returns the props that let a screen reader user, who cannot hold a key, latch it. */
export function useLatchAction(
  isOpen: boolean,
  toggleLatch: () => void,
): ViewProps {
  const { t } = useTranslation()
  return {
    ...createActivationProps(
      isOpen ? t("panel.unlatch") : t("panel.latch"),
      toggleLatch,
    ),
    accessibilityHint: isOpen ? undefined : t("panel.talkHint"),
    "aria-selected": isOpen,
  }
}
