import { Button, Center, Loader } from "@mantine/core"
import { mdiAlertCircleOutline } from "@mdi/js"
import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { getErrorMessage } from "../services/errors"
import { EmptyPanel } from "./EmptyPanel"

/** The loading or error state of queries that have no data yet. */
export function QueryStatus({
  queries,
}: {
  queries: UseQueryResult[]
}): ReactElement {
  const { t } = useTranslation()
  const failedQuery = queries.find((query) => query.errorUpdateCount > 0)

  function refetchQueries(): void {
    for (const query of queries) void query.refetch()
  }

  if (!failedQuery) {
    return (
      <Center h={240} role="status" aria-label={t("states.loading")}>
        <Loader size="sm" />
      </Center>
    )
  }
  const { error } = failedQuery
  return (
    <EmptyPanel
      icon={mdiAlertCircleOutline}
      title={t("states.loadFailed")}
      description={error ? getErrorMessage(error) : t("states.retrying")}
    >
      <Button onClick={refetchQueries}>{t("actions.retry")}</Button>
    </EmptyPanel>
  )
}

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** Renders `children` once the query has data. A failed refetch keeps the data. */
export function QueryResult<Data>({
  query,
  children,
}: QueryResultProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryStatus queries={[query]} />
  ) : (
    children(query.data)
  )
}
