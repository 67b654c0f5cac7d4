import type { Member } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import {
  type ColorRole,
  CORNER,
  OUTLINE_WIDTH,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { IconButton } from "../Controls/IconButton"
import { useCanSendEvent, useCanTalk, useIsConnected } from "../selectors"
import { isTallyLit } from "../Status/isTallyLit"
import { PrivateCallArea } from "./PrivateCallArea"
import { type MemberActivity, useMemberActivity } from "./useMemberActivity"

const ROW_COLORS: Record<
  MemberActivity["kind"] | "offline",
  { background: ColorRole; outline: ColorRole }
> = {
  call: { background: "callContainer", outline: "call" },
  talking: { background: "listenContainer", outline: "listen" },
  quiet: { background: "surfaceContainer", outline: "surfaceContainer" },
  offline: { background: "surface", outline: "surfaceContainer" },
}

interface MemberRowProps {
  member: Member
  onOpenMenu: (memberId: string) => void
}

export function MemberRow({ member, onOpenMenu }: MemberRowProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const canTalk = useCanTalk()
  const isConnected = useIsConnected()
  const hasMenu = useCanSendEvent("tally")
  const activity = useMemberActivity(member)

  const { id, displayName, online, role, tally } = member
  const { background, outline } = ROW_COLORS[online ? activity.kind : "offline"]
  const caption = [t(`roles.${role}`), activity.text]
    .filter(Boolean)
    .join(" · ")
  const tallyText = t(`tally.${tally}`)
  const hasTallyBadge = isConnected && tally !== "off"

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors[background], borderColor: colors[outline] },
      ]}
    >
      <PrivateCallArea
        memberId={id}
        label={displayName}
        valueText={hasTallyBadge ? `${caption}, ${tallyText}` : caption}
        isDisabled={!online || !canTalk}
      >
        <View
          style={[
            styles.dot,
            online
              ? { backgroundColor: colors.onSurface }
              : [styles.offlineDot, { borderColor: colors.outline }],
          ]}
        />
        <View style={styles.names}>
          <FixedText
            variant={online ? "title" : "body"}
            color={online ? "onSurface" : "onSurfaceVariant"}
            ellipsizeMode="middle"
          >
            {displayName}
          </FixedText>
          <FixedText variant="caption" color="onSurfaceVariant">
            {caption}
          </FixedText>
        </View>
        {hasTallyBadge && (
          <View
            style={[
              styles.badge,
              {
                backgroundColor:
                  colors[isTallyLit(tally) ? tally : "surfaceContainerHigh"],
              },
            ]}
          >
            <FixedText
              variant="small"
              color={isTallyLit(tally) ? "onTally" : "onSurface"}
            >
              {tallyText}
            </FixedText>
          </View>
        )}
      </PrivateCallArea>
      {hasMenu && (
        <IconButton
          icon="dots-vertical"
          label={t("roster.menu", { name: displayName })}
          isDisabled={!isConnected}
          onPress={() => onOpenMenu(id)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    borderWidth: OUTLINE_WIDTH,
    borderRadius: CORNER.lg,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  offlineDot: { borderWidth: OUTLINE_WIDTH },
  names: { flex: 1 },
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.sm,
  },
})
