import {
  createSignedInAccount,
  logIn,
  TEST_ADMINISTRATOR,
} from "@/dev/testServer"
import {
  chooseMenuItem,
  expect,
  getButton,
  getTableRow,
  selectOption,
  submitDialog,
  test,
} from "./fixtures"
import { getMemberHeader } from "./matrixLocators"

const NEW_PASSWORD = "a new password"

function createSoundAccount(server) {
  return createSignedInAccount(server.admin, {
    displayName: "Sound supervisor",
  })
}

async function chooseAccountAction(page, email, action) {
  await chooseMenuItem(getTableRow(page, email).getByRole("button"), action)
}

async function fillAccountForm(page, email) {
  await getButton(page, "New account").click()
  await page.getByLabel("Name").fill("Sound supervisor")
  await page.getByLabel("Email").fill(email)
  await page.getByLabel("Password", { exact: true }).fill(NEW_PASSWORD)
}

async function fillPasswordForm(page, currentPassword) {
  await chooseMenuItem(
    page.getByRole("button", { name: "My account" }),
    "Change password",
  )
  await page.getByLabel("Current password").fill(currentPassword)
  await page.getByLabel("New password").fill(NEW_PASSWORD)
}

test.beforeEach(async ({ page }) => {
  await page.goto("accounts")
})

test("a new account can sign in", async ({ page, server }) => {
  await fillAccountForm(page, " Sound@Example.com ")
  await submitDialog(page, "Create account")

  await expect(
    logIn(server.url, { email: "sound@example.com", password: NEW_PASSWORD }),
  ).resolves.toHaveProperty("token")
})

test("a duplicate email is reported at its field", async ({ page }) => {
  await fillAccountForm(page, TEST_ADMINISTRATOR.email)
  await getButton(page, "Create account").click()

  await expect(page.getByLabel("Email")).toHaveAccessibleDescription(
    "Another account has this email.",
  )
})

test("an account that is assigned to a member gets its production", async ({
  page,
  server,
  production,
}) => {
  const { token } = await createSoundAccount(server)
  await page.goto(`productions/${production.id}/matrix`)

  await chooseMenuItem(getMemberHeader(page, "Comms"), "Edit member")
  await selectOption(page, "Account", "Sound supervisor")
  await submitDialog(page, "Save")

  const { body } = await server.sendRequest("GET", "/productions", { token })
  expect(body).toMatchObject([{ name: "Evening News", role: "operator" }])
})

test("a password reset signs that account out", async ({ page, server }) => {
  const { email, token } = await createSoundAccount(server)

  await chooseAccountAction(page, email, "Reset password")
  await page.getByLabel("New password").fill(NEW_PASSWORD)
  await submitDialog(page, "Reset password")

  expect(
    await server.sendRequest("GET", "/productions", { token }),
  ).toMatchObject({ status: 401 })
})

test("an administrator can change their own password", async ({
  page,
  server,
}) => {
  await fillPasswordForm(page, TEST_ADMINISTRATOR.password)
  await submitDialog(page, "Change password")

  await expect(
    logIn(server.url, { ...TEST_ADMINISTRATOR, password: NEW_PASSWORD }),
  ).resolves.toHaveProperty("token")
})

test("a wrong current password is reported at its field", async ({ page }) => {
  await fillPasswordForm(page, "incorrect")
  await getButton(page, "Change password").click()

  await expect(page.getByLabel("Current password")).toHaveAccessibleDescription(
    "This is not your current password.",
  )
})

test("an account can be made an administrator", async ({ page, server }) => {
  const { email, token } = await createSoundAccount(server)

  await chooseAccountAction(page, email, "Edit account")
  await page.getByRole("checkbox", { name: "Administrator" }).check()
  await submitDialog(page, "Save")

  expect(await server.sendRequest("GET", "/admin/me", { token })).toMatchObject(
    { status: 200 },
  )
})

test("the last administrator cannot be demoted", async ({ page }) => {
  await chooseAccountAction(page, TEST_ADMINISTRATOR.email, "Edit account")
  await page.getByRole("checkbox", { name: "Administrator" }).uncheck()
  await getButton(page, "Save").click()

  await expect(page.getByRole("dialog")).toContainText(
    "This is the only administrator",
  )
})

test("an administrator who is demoted returns to the sign-in form", async ({
  page,
  server,
}) => {
  await createSignedInAccount(server.admin, { isAdmin: true })

  await chooseAccountAction(page, TEST_ADMINISTRATOR.email, "Edit account")
  await page.getByRole("checkbox", { name: "Administrator" }).uncheck()
  await submitDialog(page, "Save")

  await expect(getButton(page, "Sign in")).toBeVisible()
})

test("a deleted account leaves the list", async ({ page, server }) => {
  const { email } = await createSoundAccount(server)

  await chooseAccountAction(page, email, "Delete account")
  await submitDialog(page, "Delete account")

  await expect(getTableRow(page, email)).toBeHidden()
})
