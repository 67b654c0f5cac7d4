import type { ViewProps } from "react-native"

/** Returns the props that let a screen reader activate a view that a gesture operates. */
export function createActivationProps(
  actionLabel: string,
  onActivate: () => void,
): ViewProps {
  return {
    accessible: true,
    role: "button",
    accessibilityActions: [{ name: "activate", label: actionLabel }],
    // TalkBack's double-tap arrives as the action, and VoiceOver's as the tap.
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  }
}
