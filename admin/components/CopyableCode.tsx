import { Box, Group, Text } from "@mantine/core"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { CodeBlock } from "./CodeBlock"
import { CopyButton } from "./CopyButton"

interface CopyableCodeProps {
  label: string
  text: string
}

export function CopyableCode({ label, text }: CopyableCodeProps): ReactElement {
  const { t } = useTranslation()
  return (
    <div role="group" aria-label={label}>
      <Text fw={600} mb={4}>
        {label}
      </Text>
      <Group gap="xs" align="flex-start" justify="flex-end">
        <Box flex="1 1 260px" miw={0}>
          <CodeBlock>{text}</CodeBlock>
        </Box>
        <CopyButton h={46} label={t("actions.copy")} text={text} />
      </Group>
    </div>
  )
}
