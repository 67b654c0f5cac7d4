import fastifyStatic from "@fastify/static"
import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test"
import fastify from "fastify"
import { PREVIEW_OUTPUT_DIRECTORY } from "@/dev/bundlers"
import { DEMO_PRODUCTION, type DemoProduction } from "@/dev/demo/demoProduction"
import { createRemoteAdmin } from "@/dev/seed/remoteAdmin"
import { type SeededMember, seedProduction } from "@/dev/seed/seedProduction"
import { startTestServer, type TestServer } from "@/dev/testServer"
import { installOutputMeter } from "./outputMeter"
import { submitSignIn, waitUntilConnected } from "./phone"

export { expect } from "@playwright/test"

interface PhoneOptions extends BrowserContextOptions {
  /** The `intercom://` link that starts the app. */
  deepLink?: string
}

interface TestFixtures {
  /** The real server on a temporary database that holds one administrator. */
  server: TestServer
  production: DemoProduction
  /** Opens the browser preview as a freshly installed app. */
  openPhone: (options?: PhoneOptions) => Promise<Page>
  /** Opens a phone and joins by password or, for a member without an account, by invite. */
  joinAsMember: (
    member: SeededMember,
    options?: BrowserContextOptions,
  ) => Promise<Page>
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provideFixture) => {
      const app = fastify({ forceCloseConnections: true })
      await app.register(fastifyStatic, { root: PREVIEW_OUTPUT_DIRECTORY })
      await provideFixture(await app.listen({ host: "127.0.0.1", port: 0 }))
      await app.close()
    },
    { scope: "worker" },
  ],

  server: async ({}, provideFixture) => {
    const server = await startTestServer()
    await provideFixture(server)
    await server.close()
  },

  production: async ({ server }, provideFixture) => {
    await provideFixture(
      await seedProduction(createRemoteAdmin(server.admin), DEMO_PRODUCTION),
    )
  },

  openPhone: async ({ browser, previewUrl }, provideFixture) => {
    const contexts: BrowserContext[] = []
    await provideFixture(async ({ deepLink = "", ...contextOptions } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        permissions: ["microphone"],
        ...contextOptions,
      })
      contexts.push(context)
      await context.addInitScript(installOutputMeter)
      const page = await context.newPage()
      await page.goto(`${previewUrl}/#${deepLink}`)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  joinAsMember: async ({ server, openPhone }, provideFixture) => {
    await provideFixture(async ({ account, invite }, options) => {
      const phone = await openPhone({ ...options, deepLink: invite?.appUrl })
      if (account) await submitSignIn(phone, server.url, account)
      await waitUntilConnected(phone)
      return phone
    })
  },
})
