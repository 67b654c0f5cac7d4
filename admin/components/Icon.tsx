import type { ReactElement } from "react"

interface IconProps {
  /** A path from @mdi/js. */
  path: string
  size?: number
}

export function Icon({ path, size = 18 }: IconProps): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      style={{ flex: "none" }}
    >
      <path d={path} fill="currentColor" />
    </svg>
  )
}
