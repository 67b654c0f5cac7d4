/** A USB headset counts as `wired`. */
export type HeadsetRoute = "wired" | "bluetooth"
export type AudioRoute = "earpiece" | "speaker" | HeadsetRoute

function isHeadsetRoute(route: AudioRoute): route is HeadsetRoute {
  return route === "wired" || route === "bluetooth"
}

/** Returns the connected headsets, the most recently connected first. */
export function sortHeadsets(
  previousHeadsets: readonly HeadsetRoute[],
  availableRoutes: readonly AudioRoute[],
): HeadsetRoute[] {
  const headsets = availableRoutes.filter(isHeadsetRoute)
  return [
    ...headsets.filter((route) => !previousHeadsets.includes(route)),
    ...previousHeadsets.filter((route) => headsets.includes(route)),
  ]
}

export function chooseRoute(
  headset: HeadsetRoute | null,
  preferredRoute: AudioRoute,
  availableRoutes: readonly AudioRoute[],
): AudioRoute {
  if (headset) return headset
  // A tablet has no earpiece.
  return availableRoutes.includes(preferredRoute) ? preferredRoute : "speaker"
}
