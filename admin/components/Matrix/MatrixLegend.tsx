import { Group, Kbd, Text } from "@mantine/core"
import type { ReactElement } from "react"
import { Trans, useTranslation } from "react-i18next"
import { RightIndicator } from "./RightIndicator"

export function MatrixLegend(): ReactElement {
  const { t } = useTranslation()
  return (
    <Group gap={8}>
      <RightIndicator right="talk" isOn />
      <Text size="xs" mr="sm">
        {t("matrix.talk")}
      </Text>
      <RightIndicator right="listen" isOn />
      <Text size="xs">{t("matrix.listen")}</Text>
      <Text size="xs" c="dimmed" ml="auto" visibleFrom="md">
        <Trans
          i18nKey="matrix.keyboardHelp"
          components={{ kbd: <Kbd size="xs" /> }}
        />
      </Text>
    </Group>
  )
}
