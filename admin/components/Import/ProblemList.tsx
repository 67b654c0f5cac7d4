import { List, Text } from "@mantine/core"
import type { ImportProblem } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Notice } from "../Notice"

const MAX_LISTED_COUNT = 10

export function ProblemList({
  problems,
}: {
  problems: ImportProblem[]
}): ReactElement {
  const { t } = useTranslation()
  const omittedCount = problems.length - MAX_LISTED_COUNT

  return (
    <Notice
      severity="error"
      title={t("import.problems", { count: problems.length })}
    >
      <List size="sm" spacing={2}>
        {problems.slice(0, MAX_LISTED_COUNT).map((problem, index) => (
          <List.Item key={index}>{t("import.problem", problem)}</List.Item>
        ))}
      </List>
      {omittedCount > 0 && (
        <Text mt={4}>{t("import.moreProblems", { count: omittedCount })}</Text>
      )}
    </Notice>
  )
}
