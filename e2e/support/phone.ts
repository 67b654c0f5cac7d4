import type { LoginRequest } from "@oncans/protocol"
import { expect, type Locator, type Page } from "@playwright/test"

export async function waitUntilConnected(phone: Page) {
  await expect(phone.getByText(/^Connected/)).toBeVisible()
}

export async function submitSignIn(
  phone: Page,
  serverUrl: string,
  { email, password }: LoginRequest,
) {
  await phone.getByLabel("Server address").fill(serverUrl)
  await phone.getByLabel("Email").fill(email)
  await phone.getByLabel("Password", { exact: true }).fill(password)
  await phone.getByRole("button", { name: "Sign in" }).click()
}

export function getTalkKey(phone: Page, lineName: string) {
  return phone.getByRole("button", { name: `Talk on ${lineName}` })
}

export async function holdKey(key: Locator) {
  await expect(key).toBeEnabled()
  await key.hover()
  await key.page().mouse.down()
}

export function releaseKey(phone: Page) {
  return phone.mouse.up()
}
