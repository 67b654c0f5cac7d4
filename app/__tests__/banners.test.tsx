import { CLOSE_CODE } from "@oncans/protocol"
import { screen } from "@testing-library/react-native"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { beginHold } from "./support/gestures"
import {
  acceptConnection,
  pressButton,
  renderTab,
  runAction,
} from "./support/renderApp"

function getTalkKey() {
  return screen.getByRole("button", { name: "Talk on Cameras" })
}

describe("connection", () => {
  it("acceptance check 12: shows Reconnecting and an idle key after a network loss", async () => {
    const { adapters } = await renderTab("Panel")
    await beginHold("talk-cameras")

    await runAction(() => adapters.networkMonitor.setConnected(false))

    expect(screen.getByText("Reconnecting")).toBeVisible()
    expect(getTalkKey()).not.toBeSelected()
    expect(getTalkKey()).toBeDisabled()
  })

  it("acceptance check 12: rejoins without a touch when the network returns", async () => {
    const { adapters, server } = await renderTab("Panel")
    await runAction(() => adapters.networkMonitor.setConnected(false))

    await runAction(() => adapters.networkMonitor.setConnected(true))
    await acceptConnection(server)

    expect(screen.queryByText("Reconnecting")).toBeNull()
    expect(getTalkKey()).toBeEnabled()
  })

  it.each(["Roster", "Settings"])(
    "shows Reconnecting on the %s tab",
    async (tabName) => {
      const { server } = await renderTab(tabName)

      await runAction(() => server.closeConnection())

      expect(screen.getByText("Reconnecting")).toBeVisible()
    },
  )

  it("offers Rejoin after another phone has taken over", async () => {
    const { adapters, server } = await renderTab("Panel")
    await runAction(() => server.closeConnection(CLOSE_CODE.replaced))

    await pressButton("Rejoin")

    expect(adapters.socketFactory.sockets).toHaveLength(2)
  })
})

describe("microphone permission", () => {
  async function renderWithPermission(status, promptAnswer = status) {
    const adapters = createFakeAdapters()
    Object.assign(adapters.microphonePermission, { status, promptAnswer })
    return renderTab("Panel", { adapters })
  }

  it("enables TALK once it is granted from the sheet", async () => {
    await renderWithPermission("undetermined", "granted")

    await pressButton("Continue")

    expect(getTalkKey()).toBeEnabled()
  })

  it("leaves the Panel listen-only when it is denied", async () => {
    await renderWithPermission("undetermined", "denied")

    await pressButton("Continue")

    expect(screen.getByText("Listen only")).toBeVisible()
    expect(getTalkKey()).toBeDisabled()
  })

  it("can be granted from the banner after the sheet was declined", async () => {
    await renderWithPermission("undetermined", "granted")
    await pressButton("Not now")

    await pressButton("Allow")

    expect(getTalkKey()).toBeEnabled()
  })

  it("links to the system settings after a denial", async () => {
    const { adapters } = await renderWithPermission("denied")

    await pressButton("Open settings")

    expect(adapters.links.systemSettingsOpenCount).toBe(1)
  })
})

describe("audio", () => {
  it("names a failure in plain words", async () => {
    const { engine } = await renderTab("Panel")

    await runAction(() =>
      engine.emitEvent({ type: "failed", failure: "microphoneUnavailable" }),
    )

    expect(screen.getByRole("alert")).toHaveTextContent(
      /The microphone didn’t start/,
    )
  })

  it.each([
    ["Retry", { type: "failed", failure: "deviceBusy" } as const],
    ["Resume", { type: "interruptionBegan" } as const],
  ])("restarts with the banner's %s button", async (buttonName, event) => {
    const { engine } = await renderTab("Panel")
    await runAction(() => engine.emitEvent(event))

    await pressButton(buttonName)

    expect(engine.isRunning).toBe(true)
    expect(screen.queryByRole("alert")).toBeNull()
  })
})

describe("a tablet that loses its headset", () => {
  async function renderMutedTablet() {
    const adapters = createFakeAdapters()
    adapters.audioEngine.availableRoutes = ["speaker", "wired"]
    const app = await renderTab("Panel", { adapters })
    await runAction(() => app.engine.disconnectHeadset("wired"))
    return app
  }

  it("says that the sound is muted", async () => {
    await renderMutedTablet()

    expect(screen.getByRole("alert")).toHaveTextContent(/Sound muted/)
  })

  it("plays on the loudspeaker after Unmute", async () => {
    const { engine } = await renderMutedTablet()

    await pressButton("Unmute")

    expect(engine.playbackMix.isMuted).toBe(false)
  })
})
