import { shallow } from "zustand/vanilla/shallow"
import {
  type AudioRoute,
  chooseRoute,
  type HeadsetRoute,
  sortHeadsets,
} from "@/utils/audioRoute"
import type { ClientContext } from "../context"
import { createTimer } from "../timer"
import { watchStores } from "../watchStores"

/** A Bluetooth headset takes several seconds to open its voice link. */
const ROUTE_RETRY_DELAY_MS = 5000

/** Keeps audio on the newest headset or, without one, on the route chosen in Settings. */
export function followRoutes({
  adapters,
  stores,
  events,
}: ClientContext): void {
  const retryTimer = createTimer(adapters.timers)
  let headsets: HeadsetRoute[] = []

  function requestRoute(): void {
    retryTimer.cancel()
    const { status, headset, activeRoute, availableRoutes, isSpeakerBlocked } =
      stores.audio.getState()
    if (status !== "running" || activeRoute === null || isSpeakerBlocked) return

    // This is requested even if it is active, to replace a request that is still pending.
    const route = chooseRoute(
      headset,
      stores.settings.getState().audio.route,
      availableRoutes,
    )
    if (route !== activeRoute)
      retryTimer.start(requestRoute, ROUTE_RETRY_DELAY_MS)
    adapters.audioEngine.selectRoute(route)
  }

  function updateRoutes(
    activeRoute: AudioRoute,
    availableRoutes: readonly AudioRoute[],
  ): void {
    const previous = stores.audio.getState()
    if (previous.status === "stopped") return
    // Answering a repeated report with another request could loop.
    if (
      activeRoute === previous.activeRoute &&
      shallow(availableRoutes, previous.availableRoutes)
    )
      return

    headsets = sortHeadsets(headsets, availableRoutes)
    const headset = headsets[0] ?? null
    if (previous.headset && !headsets.includes(previous.headset)) {
      events.emit("headsetDisconnected")
    }

    const wasOnHeadset =
      previous.activeRoute === headset || previous.isHeadsetDropped
    const hasLostHeadset =
      headset === null &&
      (previous.headset !== null || previous.isSpeakerBlocked)
    const preferredRoute = stores.settings.getState().audio.route
    stores.audio.setState({
      activeRoute,
      availableRoutes,
      headset,
      isHeadsetDropped:
        headset !== null && wasOnHeadset && activeRoute === "speaker",
      isSpeakerBlocked:
        hasLostHeadset && !availableRoutes.includes(preferredRoute),
    })
    requestRoute()
  }

  function clearRoutes(): void {
    headsets = []
    stores.audio.setState({
      activeRoute: null,
      availableRoutes: [],
      headset: null,
      isHeadsetDropped: false,
      isSpeakerBlocked: false,
    })
  }

  events.on("audioEngineEvent", (event) => {
    if (event.type === "routesChanged")
      updateRoutes(event.activeRoute, event.availableRoutes)
  })
  watchStores(
    [stores.settings],
    () => stores.settings.getState().audio.route,
    (route) => {
      if (route === "speaker")
        stores.audio.setState({ isSpeakerBlocked: false })
      requestRoute()
    },
  )
  watchStores(
    [stores.audio],
    () => stores.audio.getState().isSpeakerBlocked,
    requestRoute,
  )
  watchStores(
    [stores.audio],
    () => stores.audio.getState().status,
    (status) => {
      if (status === "stopped") clearRoutes()
      requestRoute()
    },
  )
}
