// The browser's locale decides the order of day and month, and the clock.
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: "medium" })
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  dateStyle: "medium",
  timeStyle: "short",
})

export function formatDate(isoDateTime: string): string {
  return DATE_FORMAT.format(new Date(isoDateTime))
}

export function formatDateTime(isoDateTime: string): string {
  return DATE_TIME_FORMAT.format(new Date(isoDateTime))
}
