import {
  Button,
  Center,
  PasswordInput,
  Stack,
  Text,
  TextInput,
  Title,
} from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import { useDocumentTitle } from "@mantine/hooks"
import { loginRequestSchema } from "@oncans/protocol"
import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { CodeBlock } from "../components/CodeBlock"
import { Logo } from "../components/Logo"
import { Notice } from "../components/Notice"
import { signIn } from "../services/auth"
import { getErrorMessage } from "../services/errors"

const CREATE_ADMIN_COMMAND = "npm run create-admin -- --email ADDRESS"

export function SignInPage(): ReactElement {
  const { t } = useTranslation()
  useDocumentTitle(t("signIn.title"))
  const form = useForm({
    initialValues: { email: "", password: "" },
    validate: schemaResolver(loginRequestSchema),
  })
  const mutation = useMutation({ mutationFn: signIn })

  return (
    <Center component="main" mih="100dvh" p="lg">
      <Stack w={380} maw="100%" gap="xl">
        <div>
          <Logo size={64} />
          <Title mt="sm" size={30}>
            {t("signIn.title")}
          </Title>
          <Text size="md" c="dimmed">
            {t("signIn.description")}
          </Text>
        </div>
        <form
          noValidate
          onSubmit={form.onSubmit((values) => mutation.mutate(values))}
        >
          <Stack>
            <TextInput
              size="md"
              label={t("fields.email")}
              inputMode="email"
              autoComplete="username"
              autoFocus
              {...form.getInputProps("email")}
            />
            <PasswordInput
              size="md"
              label={t("fields.password")}
              autoComplete="current-password"
              {...form.getInputProps("password")}
            />
            {mutation.error && (
              <Notice severity="error">
                {getErrorMessage(mutation.error)}
              </Notice>
            )}
            <Button
              type="submit"
              size="md"
              mt="xs"
              loading={mutation.isPending}
            >
              {t("signIn.submit")}
            </Button>
          </Stack>
        </form>
        <Stack gap={8}>
          <Text size="xs" c="dimmed">
            {t("signIn.firstAdministrator")}
          </Text>
          <CodeBlock>{CREATE_ADMIN_COMMAND}</CodeBlock>
        </Stack>
      </Stack>
    </Center>
  )
}
