import { Radio, type RadioGroupProps, SimpleGrid, Text } from "@mantine/core"
import type { ReactElement } from "react"
import classes from "./ChoiceCards.module.css"

interface ChoiceCardsProps extends Omit<RadioGroupProps, "children"> {
  choices: { value: string; label: string; description: string }[]
  columnCount?: number
}

/** A radio group whose choices each need a line of explanation. */
export function ChoiceCards({
  choices,
  columnCount = 1,
  ...groupProps
}: ChoiceCardsProps): ReactElement {
  return (
    <Radio.Group {...groupProps}>
      <SimpleGrid cols={{ base: 1, xs: columnCount }} spacing={8}>
        {choices.map(({ value, label, description }) => (
          <Radio.Card key={value} value={value} className={classes.card}>
            <Radio.Indicator size="xs" mt={2} />
            <div>
              <Text fw={600}>{label}</Text>
              <Text size="xs" c="dimmed">
                {description}
              </Text>
            </div>
          </Radio.Card>
        ))}
      </SimpleGrid>
    </Radio.Group>
  )
}
