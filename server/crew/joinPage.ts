import { createInviteLink } from "@oncans/protocol"
import escapeHtml from "escape-html"
import type { InviteRefusal, InviteSummary } from "./accountService"

const STYLES = `
:root { color-scheme: light dark; --page: #f2f2f2; --card: #fff; --text: #1b1b1b; --muted: #555; --outline: #c6c6c6; }
@media (prefers-color-scheme: dark) {
  :root { --page: #131313; --card: #1f1f1f; --text: #ededed; --muted: #b3b3b3; --outline: #474747; }
}
* { box-sizing: border-box; margin: 0; }
body { min-height: 100dvh; display: grid; place-items: center; padding: 20px; background: var(--page); color: var(--text); font: 1rem/1.45 Inter, system-ui, sans-serif; }
main { width: 100%; max-width: 420px; display: grid; gap: 20px; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; font-weight: 700; }
section { display: grid; gap: 20px; padding: 24px; border: 1px solid var(--outline); border-radius: 20px; background: var(--card); }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { font-size: 1rem; }
ul { display: grid; gap: 6px; margin-top: 8px; padding-left: 20px; }
p, li { color: var(--muted); }
strong { font-size: 1.25rem; }
a { padding: 16px; border-radius: 14px; background: var(--text); color: var(--card); font-size: 1.125rem; font-weight: 600; text-align: center; text-decoration: none; }
a:active { opacity: 0.7; }
a:focus-visible { outline: 3px solid var(--text); outline-offset: 3px; }
`

const HEADSET_ICON = `<svg xmlns="http://www.w3.org/2000/svg" width="28" height="28" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><path d="M4 12v-2a8 8 0 0 1 16 0v9a3 3 0 0 1-3 3h-4"/><path fill="currentColor" d="M4 12h3v5H4zM17 12h3v5h-3z"/></svg>`

const REFUSAL_TEXTS: Record<InviteRefusal, { title: string; advice: string }> =
  {
    unknown: {
      title: "Invite not found",
      advice:
        "Check that you opened the whole link, or ask your production for a new invite.",
    },
    used: {
      title: "Invite already used",
      advice:
        "If you joined on this phone, just open the OnCans app. Otherwise ask your production for a new invite.",
    },
    expired: {
      title: "Invite expired",
      advice: "Ask your production for a new invite.",
    },
    revoked: {
      title: "Invite withdrawn",
      advice: "Ask your production for a new invite.",
    },
  }

function renderDocument(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(HEADSET_ICON)}">
<title>${escapeHtml(title)} · OnCans</title>
<style>${STYLES}</style>
</head>
<body><main><header>${HEADSET_ICON}OnCans</header>${contentHtml}</main></body>
</html>`
}

export function renderJoinPage(
  { productionName, memberName }: InviteSummary,
  serverUrl: string,
  code: string,
): string {
  return renderDocument(
    `Join ${productionName}`,
    `<section>
  <div><p>Join comms for</p><h1 dir="auto">${escapeHtml(productionName)}</h1></div>
  <div><p>Your position</p><strong dir="auto">${escapeHtml(memberName)}</strong></div>
  <a href="${escapeHtml(createInviteLink(serverUrl, code))}">Open in OnCans</a>
</section>
<div>
  <h2>Nothing happens?</h2>
  <ul>
    <li>Install the OnCans app first. Your production can tell you where to get it.</li>
    <li>Open this page on the phone you’ll use for the show, in its own browser rather than inside a chat app.</li>
  </ul>
</div>`,
  )
}

export function renderRefusalPage(refusal: InviteRefusal): string {
  const { title, advice } = REFUSAL_TEXTS[refusal]
  return renderDocument(
    title,
    `<section><h1>${title}</h1><p>${advice}</p></section>`,
  )
}
