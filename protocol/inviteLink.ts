/** Returns the deep link that opens the app and redeems the invite `code`. */
export function createInviteLink(serverUrl: string, code: string): string {
  return `intercom://join?server=${encodeURIComponent(serverUrl)}&code=${encodeURIComponent(code)}`
}
