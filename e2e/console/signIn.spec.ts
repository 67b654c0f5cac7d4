import { createSignedInAccount, TEST_ADMINISTRATOR } from "@/dev/testServer"
import { chooseMenuItem, expect, getButton, test } from "./fixtures"

test.use({ storageState: { cookies: [], origins: [] } })

async function submitSignIn(page, { email, password }) {
  await page.getByLabel("Email").fill(email)
  await page.getByLabel("Password", { exact: true }).fill(password)
  await getButton(page, "Sign in").click()
}

async function signIn(page, path = "") {
  await page.goto(path)
  await submitSignIn(page, TEST_ADMINISTRATOR)
  await expect(page.getByRole("navigation")).toBeVisible()
}

async function waitForToken(page) {
  const response = await page.waitForResponse("**/auth/login")
  return (await response.json()).token
}

test("the server's root opens the console", async ({ page }) => {
  await page.goto("/")

  await expect(
    page.getByRole("heading", { name: "OnCans console" }),
  ).toBeVisible()
})

test("the tested origin has no secure-context APIs", async ({ page }) => {
  await page.goto("")

  const availability = await page.evaluate(() => [
    isSecureContext,
    "clipboard" in navigator,
    "randomUUID" in crypto,
  ])

  expect(availability).toEqual([false, false, false])
})

test("the console requests nothing from another origin", async ({
  page,
  production,
  baseURL,
}) => {
  const origins = new Set()
  page.on("request", (request) => origins.add(new URL(request.url()).origin))

  await signIn(page, `productions/${production.id}/matrix`)
  await expect(page.getByRole("grid")).toBeVisible()

  expect([...origins]).toEqual([new URL(baseURL).origin])
})

test("a wrong password is refused", async ({ page }) => {
  await page.goto("")

  await submitSignIn(page, { ...TEST_ADMINISTRATOR, password: "incorrect" })

  await expect(page.getByRole("alert")).toHaveText("Wrong email or password")
})

test("an account that is not an administrator is refused", async ({
  page,
  server,
}) => {
  const account = await createSignedInAccount(server.admin)
  await page.goto("")

  await submitSignIn(page, account)

  await expect(page.getByRole("alert")).toContainText("not an administrator")
})

test("the session survives a reload", async ({ page }) => {
  await signIn(page, "accounts")

  await page.reload()

  await expect(page.getByRole("table", { name: "Accounts" })).toBeVisible()
})

test("a corrupt stored session shows the sign-in form", async ({ page }) => {
  await signIn(page)
  await page.evaluate(() =>
    localStorage.setItem("oncans.console.session", '{"state":{"token":7'),
  )

  await page.reload()

  await expect(getButton(page, "Sign in")).toBeVisible()
})

test("an expired token is refreshed without a new sign-in", async ({
  page,
}) => {
  const [token] = await Promise.all([waitForToken(page), signIn(page)])
  await page.route("**/admin/**", (route) =>
    route.request().headers().authorization === `Bearer ${token}`
      ? route.fulfill({ status: 401 })
      : route.continue(),
  )

  await page.getByRole("link", { name: "Accounts" }).click()

  await expect(page.getByRole("table", { name: "Accounts" })).toBeVisible()
})

test("a revoked token returns to the sign-in form", async ({
  page,
  server,
}) => {
  const [token] = await Promise.all([waitForToken(page), signIn(page)])

  await server.sendRequest("POST", "/auth/logout", { token })

  await expect(getButton(page, "Sign in")).toBeVisible()
})

test("Sign out revokes the token", async ({ page, server }) => {
  const [token] = await Promise.all([waitForToken(page), signIn(page)])

  await chooseMenuItem(
    page.getByRole("button", { name: "My account" }),
    "Sign out",
  )

  await expect
    .poll(() => server.sendRequest("GET", "/admin/me", { token }))
    .toMatchObject({ status: 401 })
})
