import type { ReactElement } from "react"
import logoUrl from "../assets/logo.svg"

export function Logo({ size }: { size: number }): ReactElement {
  return <img src={logoUrl} alt="" width={size} height={size} />
}
