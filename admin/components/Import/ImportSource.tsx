import {
  Button,
  FileButton,
  Grid,
  Group,
  List,
  Stack,
  Textarea,
  Title,
} from "@mantine/core"
import { mdiFileDelimitedOutline } from "@mdi/js"
import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { CodeBlock } from "../CodeBlock"
import { Icon } from "../Icon"
import { Panel } from "../Panel"

const FORMAT_RULES = ["columns", "role", "lines", "update"] as const

interface ImportSourceProps {
  pastedText: string
  isLoading: boolean
  onTextChange: (text: string) => void
  onPreview: (crewList: Blob) => void
}

export function ImportSource({
  pastedText,
  isLoading,
  onTextChange,
  onPreview,
}: ImportSourceProps): ReactElement {
  const { t } = useTranslation()
  const resetFileRef = useRef<() => void>(null)

  function previewFile(file: File | null): void {
    if (file) onPreview(file)
    // Otherwise choosing the same file again, once it is corrected, fires no event.
    resetFileRef.current?.()
  }

  return (
    <Grid>
      <Grid.Col span={{ base: 12, lg: 7 }}>
        <Panel h="100%">
          <Textarea
            label={t("import.pasteLabel")}
            placeholder={t("import.pastePlaceholder")}
            rows={13}
            wrap="off"
            styles={{ input: { tabSize: "9rem" } }}
            spellCheck={false}
            value={pastedText}
            onChange={(event) => onTextChange(event.currentTarget.value)}
          />
          <Group justify="space-between" mt="md">
            <FileButton
              accept=".csv,.tsv,.txt"
              resetRef={resetFileRef}
              onChange={previewFile}
            >
              {(buttonProps) => (
                <Button
                  variant="default"
                  leftSection={<Icon path={mdiFileDelimitedOutline} />}
                  {...buttonProps}
                >
                  {t("import.chooseFile")}
                </Button>
              )}
            </FileButton>
            <Button
              disabled={!pastedText.trim()}
              loading={isLoading}
              onClick={() => onPreview(new Blob([pastedText]))}
            >
              {t("import.preview")}
            </Button>
          </Group>
        </Panel>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 5 }}>
        <Panel h="100%">
          <Stack gap="sm">
            <Title order={2}>{t("import.format.title")}</Title>
            <CodeBlock>{t("import.format.example")}</CodeBlock>
            <List size="sm" spacing={6} c="dimmed">
              {FORMAT_RULES.map((rule) => (
                <List.Item key={rule}>{t(`import.format.${rule}`)}</List.Item>
              ))}
            </List>
          </Stack>
        </Panel>
      </Grid.Col>
    </Grid>
  )
}
