import { fireEvent, screen } from "@testing-library/react-native"
import {
  acceptConnection,
  INVITE_LINK,
  pressButton,
  pressControl,
  renderApp,
  renderTab,
  runAction,
} from "./support/renderApp"
import { TWO_PRODUCTIONS_RESPONSE } from "./support/responses"

describe("Switch production", () => {
  it("opens the other production's Panel", async () => {
    const { adapters, server } = await renderTab("Settings")
    adapters.http.setResponse("GET /productions", TWO_PRODUCTIONS_RESPONSE)
    await pressButton("Switch production")

    await pressButton("Evening News")

    expect(server.getSocket().options.url).toContain("production=news")
    expect(screen.getByRole("tab", { name: "Panel" })).toBeSelected()
  })

  it("lists the productions on a retry after a network error", async () => {
    const { adapters } = await renderTab("Settings")
    adapters.http.setResponse("GET /productions", "networkError")
    await pressButton("Switch production")
    adapters.http.setResponse("GET /productions", TWO_PRODUCTIONS_RESPONSE)

    await pressButton("Try again")

    expect(screen.getByRole("button", { name: "Evening News" })).toBeVisible()
  })
})

describe("Sign out", () => {
  it("returns to Join after the confirmation", async () => {
    await renderTab("Settings")
    await pressButton("Sign out")
    const [, confirmButton] = screen.getAllByRole("button", {
      name: "Sign out",
    })

    await runAction(() => fireEvent.press(confirmButton))

    expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible()
  })

  it("warns a guest that a new invite will be needed", async () => {
    const { adapters, server } = await renderApp()
    await runAction(() => adapters.links.openUrl(INVITE_LINK))
    await acceptConnection(server)
    await pressControl("tab", "Settings")

    await pressButton("Sign out")

    expect(screen.getByText(/you’ll need a new invite/)).toBeVisible()
  })
})

describe("data deletion", () => {
  async function failDeletion() {
    const app = await renderTab("Settings")
    app.adapters.http.setResponse("DELETE /me", "networkError")
    await pressButton("Request data deletion")
    await pressButton("Delete my data")
    return app
  }

  it("keeps the data and says so when the server is not reachable", async () => {
    const { adapters } = await failDeletion()

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Your data is still on this phone/,
    )
    expect(adapters.tokenStorage.value).not.toBeNull()
  })

  it("returns to an empty Join form when the retry succeeds", async () => {
    const { adapters } = await failDeletion()
    adapters.http.setResponse("DELETE /me", { status: 204 })

    await pressButton("Try again")

    expect(screen.getByText("Your data has been deleted")).toBeOnTheScreen()
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("")
  })
})
