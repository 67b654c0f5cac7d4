import { t } from "i18next"
import * as z from "zod"

function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  const { input } = issue
  if ((typeof input === "string" && !input.trim()) || input === null) {
    return t("validation.required")
  }
  if (issue.code === "too_small") {
    const limit = Number(issue.minimum)
    return issue.origin === "string"
      ? t("validation.tooShort", { limit })
      : t("validation.tooLow", { limit })
  }
  if (issue.code === "too_big") {
    const limit = Number(issue.maximum)
    return issue.origin === "string"
      ? t("validation.tooLong", { limit })
      : t("validation.tooHigh", { limit })
  }
  return issue.code === "invalid_format" && issue.format === "email"
    ? t("validation.email")
    : t("validation.invalid")
}

// `jitless`: the server's content security policy forbids `new Function`.
z.config({ customError: getIssueMessage, jitless: true })
