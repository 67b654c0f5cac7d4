import { Group, Pagination, Table, Text, VisuallyHidden } from "@mantine/core"
import { type Key, type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import classes from "./DataTable.module.css"
import { Panel } from "./Panel"

const PAGE_SIZE = 50

interface Column<Row> {
  header: string
  renderCell: (row: Row) => ReactNode
  /** Hides the column in a narrow window. */
  isSecondary?: boolean
}

interface DataTableProps<Row> {
  label: string
  rows: Row[]
  columns: Column<Row>[]
  getRowKey: (row: Row) => Key
  renderActions?: (row: Row) => ReactNode
}

export function DataTable<Row>({
  label,
  rows,
  columns,
  getRowKey,
  renderActions,
}: DataTableProps<Row>): ReactElement {
  const { t } = useTranslation()
  const [selectedPageNumber, setSelectedPageNumber] = useState(1)
  const pageCount = Math.max(1, Math.ceil(rows.length / PAGE_SIZE))
  const pageNumber = Math.min(selectedPageNumber, pageCount)
  const startIndex = (pageNumber - 1) * PAGE_SIZE
  const pageRows = rows.slice(startIndex, startIndex + PAGE_SIZE)

  return (
    <Panel p={0} className={classes.panel}>
      <Table
        aria-label={label}
        horizontalSpacing="md"
        className={classes.table}
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, isSecondary }) => (
              <Table.Th key={header} data-secondary={isSecondary}>
                {header}
              </Table.Th>
            ))}
            {renderActions && (
              <Table.Th>
                <VisuallyHidden>{t("table.actions")}</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {pageRows.map((row) => (
            <Table.Tr key={getRowKey(row)}>
              {columns.map(({ header, isSecondary, renderCell }) => (
                <Table.Td key={header} data-secondary={isSecondary}>
                  {renderCell(row)}
                </Table.Td>
              ))}
              {renderActions && (
                <Table.Td pl={0}>
                  <Group justify="flex-end" gap={4} wrap="nowrap">
                    {renderActions(row)}
                  </Group>
                </Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {rows.length === 0 && (
        <Text c="dimmed" ta="center" p="xl">
          {t("states.noMatches")}
        </Text>
      )}
      {pageCount > 1 && (
        <Group justify="space-between" className={classes.footer}>
          <Text c="dimmed">
            {t("table.range", {
              first: startIndex + 1,
              last: startIndex + pageRows.length,
              total: rows.length,
            })}
          </Text>
          <Pagination
            withControls={false}
            total={pageCount}
            value={pageNumber}
            onChange={setSelectedPageNumber}
          />
        </Group>
      )}
    </Panel>
  )
}
