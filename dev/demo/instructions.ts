import qrCode from "qrcode"
import {
  DEMO_ADMINISTRATOR,
  DEMO_PASSWORD,
  DEMO_PRODUCTION,
  getInvite,
} from "./demoProduction"
import type { DemoServer } from "./demoServer"

const LABEL_WIDTH = 18

export interface DemoUrls {
  serverUrl: string
  previewUrl: string
  metroUrl: string
}

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`
}

function formatLoginRows(): string[] {
  return Object.values(DEMO_PRODUCTION.members)
    .filter((member) => "account" in member)
    .map(({ displayName, account }) => formatRow(displayName, account.email))
}

export function formatInstructions(
  { hasConsole, production }: DemoServer,
  { serverUrl, previewUrl, metroUrl }: DemoUrls,
): string {
  const { camera3, runner } = production.members
  return [
    "",
    `OnCans is running "${DEMO_PRODUCTION.name}". Press Ctrl+C to stop.`,
    "",
    formatRow("Browser preview", previewUrl),
    formatRow("Server address", serverUrl),
    formatRow(
      "Console",
      hasConsole
        ? `${serverUrl}/console/`
        : "needs the real server: set DATABASE_URL",
    ),
    formatRow("Metro for phones", metroUrl),
    "",
    "Join in the browser with an invite:",
    formatRow("Camera 3 (once)", `${previewUrl}/#${getInvite(camera3).appUrl}`),
    formatRow("Runner (any tab)", `${previewUrl}/#${getInvite(runner).appUrl}`),
    "",
    `Or sign in with the password ${DEMO_PASSWORD}:`,
    ...formatLoginRows(),
    ...(hasConsole ? [formatRow("Console", DEMO_ADMINISTRATOR.email)] : []),
    "",
  ].join("\n")
}

export async function formatInviteQrCode({
  production,
}: DemoServer): Promise<string> {
  const { pageUrl } = getInvite(production.members.runner)
  const symbol = await qrCode.toString(pageUrl, {
    type: "terminal",
    small: true,
  })
  return `Scan with a phone that has the development build, or open ${pageUrl}\n\n${symbol}`
}
