import { createInviteLink } from "@oncans/protocol"
import { fireEvent, screen } from "@testing-library/react-native"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { SERVER_URL } from "@/dev/fakes/sampleProduction"
import {
  acceptConnection,
  INVITE_LINK,
  pressButton,
  renderApp,
  renderTab,
  runAction,
  submitJoinForm,
} from "./support/renderApp"
import { TWO_PRODUCTIONS_RESPONSE } from "./support/responses"

function listRequestedRoutes(adapters) {
  return adapters.http.requests.map((request) => request.route)
}

describe("invite", () => {
  it("acceptance check 1: an invite link opens the Panel with no typing", async () => {
    const adapters = createFakeAdapters()
    adapters.links.initialUrl = INVITE_LINK

    const { server } = await renderApp({ adapters })
    await acceptConnection(server)

    expect(
      screen.getByRole("button", { name: "Talk on Cameras" }),
    ).toBeEnabled()
    expect(screen.getByRole("button", { name: "Talk on Floor" })).toBeEnabled()
  })

  it("acceptance check 2: a used invite shows its error and stays on Join", async () => {
    const { adapters } = await renderApp()
    adapters.http.setResponse("POST /invites/redeem", {
      status: 410,
      body: { code: "invite_used", message: "" },
    })

    await runAction(() => adapters.links.openUrl(INVITE_LINK))

    expect(screen.getByText("Invite expired or used")).toBeVisible()
    expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible()
  })

  it("shows progress in place of the form while it is redeemed", async () => {
    const { adapters } = await renderApp()
    adapters.http.setResponse("POST /invites/redeem", "noResponse")

    await runAction(() => adapters.links.openUrl(INVITE_LINK))

    expect(screen.getByText("Opening your invite…")).toBeVisible()
    expect(screen.queryByRole("button", { name: "Sign in" })).toBeNull()
  })

  it("can be retried after a network error", async () => {
    const { adapters } = await renderApp()
    adapters.http.setResponse("POST /invites/redeem", "networkError")
    await runAction(() => adapters.links.openUrl(INVITE_LINK))
    adapters.http.requests.length = 0

    await pressButton("Try again")

    expect(listRequestedRoutes(adapters)).toContain("POST /invites/redeem")
  })

  it("can be pasted as the address of its page", async () => {
    const { adapters } = await renderApp()
    await pressButton("Open invite")

    fireEvent.changeText(
      screen.getByLabelText("Invite link"),
      ` ${SERVER_URL}/join/abc123 `,
    )
    await pressButton("Join")

    expect(adapters.http.requests.at(-1)).toMatchObject({
      route: "POST /invites/redeem",
      body: { code: "abc123" },
    })
  })

  it("keeps pasted text that is not a link, beside an error", async () => {
    await renderApp()
    await pressButton("Open invite")

    fireEvent.changeText(screen.getByLabelText("Invite link"), "see you at six")
    await pressButton("Join")

    expect(screen.getByText("This isn’t a complete invite link")).toBeVisible()
    expect(screen.getByLabelText("Invite link")).toHaveDisplayValue(
      "see you at six",
    )
  })

  it("reports a failure as a toast while signed in, and stays on the Panel", async () => {
    const { adapters } = await renderTab("Panel")
    adapters.http.setResponse("POST /invites/redeem", {
      status: 410,
      body: { code: "invite_used", message: "" },
    })
    await runAction(() =>
      adapters.links.openUrl(createInviteLink(SERVER_URL, "other-code")),
    )

    await pressButton("Switch")

    expect(screen.getByText(/^Invite expired or used/)).toBeOnTheScreen()
    expect(
      screen.getByRole("button", { name: "Talk on Cameras" }),
    ).toBeEnabled()
  })
})

describe("sign-in form", () => {
  it("shows each field's error and sends nothing", async () => {
    const { adapters } = await renderApp()

    await submitJoinForm({ serverAddress: "", email: "camera2", password: "" })

    expect(screen.getByText("Enter the server address")).toBeVisible()
    expect(
      screen.getByText("This isn’t a complete email address"),
    ).toBeVisible()
    expect(screen.getByText("Enter your password")).toBeVisible()
    expect(adapters.http.requests).toEqual([])
  })

  it.each([
    [
      "Wrong email or password",
      { status: 401, body: { code: "unauthorized", message: "" } },
    ],
    ["Server not reachable", "networkError" as const],
  ])("shows “%s” and keeps the typed text", async (message, response) => {
    const { adapters } = await renderApp()
    adapters.http.setResponse("POST /auth/login", response)

    await submitJoinForm({ email: "floor@example.tv" })

    expect(screen.getByText(message)).toBeVisible()
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(
      "floor@example.tv",
    )
  })

  it("warns about plain http before it sends the password", async () => {
    const { adapters } = await renderApp()

    await submitJoinForm({ serverAddress: "http://comms.example.tv" })

    expect(screen.getByText("This connection isn’t encrypted")).toBeVisible()
    expect(listRequestedRoutes(adapters)).not.toContain("POST /auth/login")
  })

  it("signs in over plain http once the warning is accepted", async () => {
    await renderApp()
    await submitJoinForm({ serverAddress: "http://comms.example.tv" })

    await pressButton("Connect anyway")

    expect(screen.getByText("Getting your lines…")).toBeVisible()
  })

  it("connects to the production chosen in the picker", async () => {
    const { adapters, server } = await renderApp()
    adapters.http.setResponse("GET /productions", TWO_PRODUCTIONS_RESPONSE)
    await submitJoinForm()

    await pressButton("Evening News")

    expect(server.getSocket().options.url).toContain("production=news")
  })
})

it("returns to Join with the reason after a removal", async () => {
  const { server } = await renderTab("Panel")

  await runAction(() => server.sendMessage({ type: "removed" }))

  expect(screen.getByText("Removed by operator")).toBeVisible()
  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible()
})
