import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet } from "react-native"
import { selectTalkMode } from "@/stores/talk"
import {
  CORNER,
  MIN_TARGET_SIZE,
  OUTLINE_WIDTH,
  PRESSED_OPACITY,
  useAppTheme,
} from "@/utils/theme"
import { useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"
import { ACTIVITY_STYLES } from "./activityStyles"

function usePageActivity(lines: readonly Line[]): keyof typeof ACTIVITY_STYLES {
  const isTalking = useClientState("talk", (state) =>
    lines.some((line) => selectTalkMode(state, line.id) !== "idle"),
  )
  const isCalled = useClientState("calls", (state) =>
    lines.some((line) => state.callSignals.has(line.id)),
  )
  const isLive = useClientState("roster", (state) =>
    lines.some((line) =>
      state.talkers.some((talker) => talker.talkingOn.includes(line.id)),
    ),
  )
  if (isTalking) return "talking"
  if (isCalled) return "called"
  return isLive ? "live" : "quiet"
}

interface PageButtonProps {
  pageNumber: number
  lines: readonly Line[]
  isSelected: boolean
  onPress: () => void
}

/** For a hidden page, it also shows the activity on that page's lines. */
export function PageButton({
  pageNumber,
  lines,
  isSelected,
  onPress,
}: PageButtonProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const pageActivity = usePageActivity(lines)
  const activity = isSelected ? "quiet" : pageActivity
  const { icon, background, foreground } = ACTIVITY_STYLES[activity]

  return (
    <Pressable
      role="button"
      aria-label={t("panel.page", { number: pageNumber })}
      aria-valuetext={
        activity === "quiet" ? undefined : t(`panel.pageStates.${activity}`)
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        {
          backgroundColor: colors[background],
          borderColor: colors[isSelected ? "onSurface" : background],
        },
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} size="sm" color={foreground} />}
      <FixedText variant="key" color={foreground}>
        {pageNumber}
      </FixedText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: CORNER.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
