import { createInviteLink } from "@oncans/protocol"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Profiler } from "react"
import { App } from "@/app/App"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { SERVER_URL } from "@/dev/fakes/sampleProduction"
import {
  SAMPLE_JOIN_FORM,
  type ScriptedClientOptions,
} from "@/dev/fakes/scriptedClient"
import { ScriptedServer } from "@/dev/fakes/scriptedServer"

export const INVITE_LINK = createInviteLink(SERVER_URL, "invite-code")

/** The Panel's grid on a phone in portrait. */
const GRID_LAYOUT = { x: 0, y: 0, width: 370, height: 556 }

/** Runs `action`, and then every promise and render that follows from it. */
export async function runAction(action) {
  await act(async () => {
    action()
    await jest.advanceTimersByTimeAsync(0)
  })
}

async function flushPromises() {
  await act(() => jest.advanceTimersByTimeAsync(0))
}

/** Renders the whole app on the real client, with fake adapters. */
export async function renderApp({
  adapters = createFakeAdapters(),
  ...production
}: ScriptedClientOptions = {}) {
  const server = new ScriptedServer(adapters, production)
  const onRender = jest.fn()
  render(
    <Profiler id="app" onRender={onRender}>
      <App adapters={adapters} />
    </Profiler>,
  )
  await flushPromises()
  return { adapters, server, engine: adapters.audioEngine, onRender }
}

export async function acceptConnection(server) {
  await runAction(() => server.acceptConnection())
  fireEvent(screen.getByTestId("grid"), "layout", {
    nativeEvent: { layout: GRID_LAYOUT },
  })
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await flushPromises()
}

export async function pressButton(name) {
  await pressControl("button", name)
}

export async function submitJoinForm(changes = {}) {
  const { serverAddress, email, password } = { ...SAMPLE_JOIN_FORM, ...changes }
  fireEvent.changeText(screen.getByLabelText("Server address"), serverAddress)
  fireEvent.changeText(screen.getByLabelText("Email"), email)
  fireEvent.changeText(screen.getByLabelText("Password"), password)
  await pressButton("Sign in")
}

/** Signs in with an account, connects, and opens the tab named `tabName`. */
export async function renderTab(tabName, options: ScriptedClientOptions = {}) {
  const app = await renderApp(options)
  await submitJoinForm()
  await acceptConnection(app.server)
  await pressControl("tab", tabName)
  return app
}
