import { Text } from "@mantine/core"
import type { AdminMember } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface MemberNameProps {
  member: Pick<AdminMember, "displayName" | "role">
}

export function MemberName({ member }: MemberNameProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Text fw={600} miw={96}>
        {member.displayName}
      </Text>
      <Text size="xs" c="dimmed">
        {t(`roles.${member.role}.name`)}
      </Text>
    </>
  )
}
