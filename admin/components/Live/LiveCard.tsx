import {
  mdiBullhorn,
  mdiCircle,
  mdiCircleOutline,
  mdiHelpCircleOutline,
  mdiMicrophone,
} from "@mdi/js"
import { PRIORITY_TARGET } from "@oncans/protocol"
import type { AdminLine, LiveMember } from "@oncans/protocol/admin"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Icon } from "../Icon"
import { TallyBadge } from "../TallyBadge"
import classes from "./LiveCard.module.css"

const ACTIVITY_ICONS = {
  unknown: { path: mdiHelpCircleOutline, size: 16 },
  offline: { path: mdiCircleOutline, size: 12 },
  online: { path: mdiCircle, size: 12 },
  talking: { path: mdiMicrophone, size: 18 },
  priority: { path: mdiBullhorn, size: 18 },
}

function getActivity({
  online,
  talkingOn,
}: LiveMember): keyof typeof ACTIVITY_ICONS {
  if (!online) return "offline"
  if (talkingOn.includes(PRIORITY_TARGET)) return "priority"
  return talkingOn.length > 0 ? "talking" : "online"
}

interface LiveCardProps {
  member: LiveMember
  lines: AdminLine[]
  /** If false, only the member's name is shown as fact. */
  isCurrent: boolean
}

export const LiveCard = memo(function LiveCard({
  member,
  lines,
  isCurrent,
}: LiveCardProps): ReactElement {
  const { t } = useTranslation()
  const activity = isCurrent ? getActivity(member) : "unknown"
  const tally = isCurrent ? member.tally : "unknown"
  const roundTripMs = isCurrent ? member.roundTripMs : null
  const status = t(`live.activities.${activity}`, {
    role: t(`roles.${member.role}.name`),
    lineNames: lines
      .filter(({ id }) => member.talkingOn.includes(id))
      .map(({ name }) => name),
  })

  return (
    <div
      role="listitem"
      aria-label={member.displayName}
      className={classes.card}
      data-activity={activity}
    >
      <Icon {...ACTIVITY_ICONS[activity]} />
      <div className={classes.text}>
        <div className={classes.line}>
          <span className={classes.name} title={member.displayName}>
            {member.displayName}
          </span>
          {tally !== "off" && <TallyBadge tally={tally} />}
        </div>
        <div className={classes.line}>
          <span className={classes.status} title={status}>
            {status}
          </span>
          {roundTripMs !== null && (
            <span className="tabular-figures">
              {t("live.roundTrip", { durationMs: roundTripMs })}
            </span>
          )}
        </div>
      </div>
    </div>
  )
})
