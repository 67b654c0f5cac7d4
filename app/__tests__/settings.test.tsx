import { fireEvent, screen } from "@testing-library/react-native"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import { DARK_THEME } from "@/utils/theme"
import {
  pressButton,
  pressControl,
  renderTab,
  runAction,
} from "./support/renderApp"

/** `fraction` is the thumb's position, from 0 to 1. */
function moveSlider(label, fraction) {
  const slider = screen.getByLabelText(label)
  fireEvent(slider, "valueChange", slider.props.maximumValue * fraction)
}

describe("sliders", () => {
  it("sets a line's listen level", async () => {
    const { engine } = await renderTab("Settings")

    moveSlider("Floor", 0.25)

    expect(engine.playbackMix.lineGains).toMatchObject({
      floor: 0.25,
      cameras: 0.8,
    })
  })

  it.each([
    ["Mic gain", "+15 dB", { micGainDb: 15 }],
    ["Noise gate", "−35 dB", { noiseGateDb: -35 }],
    ["Sidetone", "75", { sidetoneGain: 0.75 }],
  ])(
    "sets %s to %s at three quarters",
    async (label, expectedText, expectedSettings) => {
      const { engine } = await renderTab("Settings")

      moveSlider(label, 0.75)

      expect(screen.getByText(expectedText)).toBeVisible()
      expect(engine.captureSettings).toMatchObject(expectedSettings)
    },
  )

  it("acceptance check 6: sets the depth by which IFB ducks the programme", async () => {
    const { engine, server } = await renderTab("Settings")
    await runAction(() =>
      server.sendEvent({
        type: "ifbStart",
        targetId: OWN_MEMBER_ID,
        value: "presenter",
      }),
    )

    moveSlider("Programme during IFB", 0)

    expect(engine.playbackMix.lineGains.programme).toBeCloseTo(
      0.8 * 10 ** (-40 / 20),
      5,
    )
  })

  it("sets the system volume", async () => {
    const { engine } = await renderTab("Settings")

    moveSlider("Phone volume", 0.9)

    expect(engine.getSystemVolume()).toBe(0.9)
  })
})

describe("microphone check", () => {
  it("shows the gate threshold and transmits nothing, even with the mic always on", async () => {
    const { engine } = await renderTab("Settings")
    await pressControl("switch", "Mic always on")

    await pressControl("switch", "Microphone check")

    expect(screen.getByTestId("gate-mark")).toBeVisible()
    expect(engine.isTransmitting()).toBe(false)
  })
})

describe("hardware keys", () => {
  it("counts presses in the key test", async () => {
    const { engine } = await renderTab("Settings")
    await pressControl("switch", "Key test")

    await runAction(() => engine.emitEvent({ type: "headsetButton" }))

    expect(screen.getByText("Presses: 1")).toBeVisible()
  })

  it("ends the key test when the tab changes", async () => {
    const { engine } = await renderTab("Settings")
    await pressControl("switch", "Key test")

    await pressControl("tab", "Panel")

    expect(engine.areHardwareKeysEnabled).toBe(false)
  })

  it("mentions no volume key or volume control on a phone without them", async () => {
    const adapters = createFakeAdapters()
    adapters.audioEngine.capabilities = {
      hasVolumeKeyTalk: false,
      hasHeadsetButtonTalk: true,
      canSetSystemVolume: false,
    }
    await renderTab("Settings", { adapters })

    await pressControl("switch", "Key test")

    expect(screen.getByText("Headset button")).toBeVisible()
    expect(screen.queryAllByText(/volume/i)).toEqual([])
  })
})

describe("display", () => {
  it("overrides the system theme", async () => {
    await renderTab("Settings")

    await pressControl("radio", "Dark")

    expect(screen.getByText("Saturday Match")).toHaveStyle({
      color: DARK_THEME.colors.onSurface,
    })
  })

  it("translates the screens and the notification", async () => {
    const { engine } = await renderTab("Settings")

    await pressControl("radio", "Deutsch")

    expect(screen.getByText("Abhörpegel")).toBeVisible()
    expect(engine.notification).toMatchObject({
      title: "Saturday Match",
      text: "Verbunden",
      talkLabel: "Auf Cameras sprechen",
    })
  })
})

it.each([
  ["libopus", /Xiph\.Org.*Redistribution and use/],
  ["Oboe", /Android Open Source Project.*Apache License/],
])("shows the copyright and licence text of %s", async (name, expectedText) => {
  await renderTab("Settings")
  await pressButton("Open-source notices")

  await pressButton(name)

  expect(screen.getByText(expectedText)).toBeVisible()
})
