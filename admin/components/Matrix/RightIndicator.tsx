import { mdiHeadphones, mdiMicrophone } from "@mdi/js"
import type { ReactElement } from "react"
import { Icon } from "../Icon"
import classes from "./RightIndicator.module.css"

const ICONS = { talk: mdiMicrophone, listen: mdiHeadphones }

interface RightIndicatorProps {
  right: keyof typeof ICONS
  isOn: boolean
}

export function RightIndicator({
  right,
  isOn,
}: RightIndicatorProps): ReactElement {
  return (
    <span className={classes.indicator} data-right={right} data-on={isOn}>
      <Icon path={ICONS[right]} />
    </span>
  )
}
