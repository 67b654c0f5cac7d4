import { Button, Group, Text } from "@mantine/core"
import { mdiGrid, mdiPlus, mdiTrayArrowDown } from "@mdi/js"
import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { EmptyPanel } from "../components/EmptyPanel"
import { Icon } from "../components/Icon"
import { openLineDialog } from "../components/Matrix/lineDialogs"
import { MatrixGrid } from "../components/Matrix/MatrixGrid"
import { MatrixLegend } from "../components/Matrix/MatrixLegend"
import { openMemberDialog } from "../components/Matrix/memberDialogs"
import { Notice } from "../components/Notice"
import { Page } from "../components/Page"
import { SearchInput } from "../components/SearchInput"
import { showErrorToast } from "../components/toasts"
import { useMatrixEditor } from "../services/useMatrixEditor"
import { useProduction } from "../services/useProduction"
import { getProductionPath } from "../utils/paths"
import { matchesSearch } from "../utils/search"

function Matrix(): ReactElement {
  const { t } = useTranslation()
  const { lines } = useProduction()
  const { members, isSaving, submitEdit } = useMatrixEditor((error) =>
    showErrorToast(t("matrix.saveFailed"), error),
  )
  const [searchText, setSearchText] = useState("")
  const matchingMembers = useMemo(
    () =>
      members.filter(({ displayName }) =>
        matchesSearch(displayName, searchText),
      ),
    [members, searchText],
  )

  return (
    <>
      <Group justify="space-between">
        <SearchInput
          label={t("members.search")}
          value={searchText}
          onChange={setSearchText}
        />
        {isSaving && (
          <Text size="xs" c="dimmed">
            {t("states.saving")}
          </Text>
        )}
      </Group>
      {lines.length === 0 && (
        <Notice severity="info">{t("matrix.noLines")}</Notice>
      )}
      {members.length === 0 && (
        <Notice severity="info">{t("matrix.noMembers")}</Notice>
      )}
      <MatrixGrid members={matchingMembers} lines={lines} onEdit={submitEdit} />
      {searchText && matchingMembers.length === 0 ? (
        <Text c="dimmed" ta="center">
          {t("states.noMatches")}
        </Text>
      ) : (
        <MatrixLegend />
      )}
    </>
  )
}

export function MatrixPage(): ReactElement {
  const { t } = useTranslation()
  const production = useProduction()
  const { productionId, lines, members } = production
  const importPath = getProductionPath(productionId, "matrix/import")

  return (
    <Page
      layout="viewport"
      title={t("navigation.pages.matrix")}
      description={t("matrix.description")}
      actions={
        <>
          <Button
            component={Link}
            to={importPath}
            variant="default"
            leftSection={<Icon path={mdiTrayArrowDown} />}
          >
            {t("import.title")}
          </Button>
          <Button
            variant="default"
            leftSection={<Icon path={mdiPlus} />}
            onClick={() => openLineDialog(production)}
          >
            {t("lines.add")}
          </Button>
          <Button
            leftSection={<Icon path={mdiPlus} />}
            onClick={() => openMemberDialog(production)}
          >
            {t("members.add")}
          </Button>
        </>
      }
    >
      {lines.length === 0 && members.length === 0 ? (
        <EmptyPanel
          icon={mdiGrid}
          title={t("matrix.empty.title")}
          description={t("matrix.empty.description")}
        >
          <Button component={Link} to={importPath}>
            {t("matrix.empty.action")}
          </Button>
        </EmptyPanel>
      ) : (
        <Matrix />
      )}
    </Page>
  )
}
