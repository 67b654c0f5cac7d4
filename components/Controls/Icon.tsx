import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons"
import type { ReactNode } from "react"
import { type ColorRole, ICON, useAppTheme } from "@/utils/theme"

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

export const ICON_FONT = MaterialCommunityIcons.font

interface IconProps {
  name: IconName
  size?: keyof typeof ICON
  color?: ColorRole
}

/** Hidden from screen readers: the control around it has the label. */
export function Icon({
  name,
  size = "md",
  color = "onSurface",
}: IconProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <MaterialCommunityIcons
      name={name}
      size={ICON[size]}
      color={colors[color]}
      aria-hidden
    />
  )
}
