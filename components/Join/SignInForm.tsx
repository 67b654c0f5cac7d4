import { zodResolver } from "@hookform/resolvers/zod"
import { type ReactNode, useState } from "react"
import { type Control, useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import {
  type JoinForm,
  type JoinFormError,
  joinFormSchema,
} from "@/utils/joinForm"
import { useClient, useClientState } from "../clientContext"
import { AppButton } from "../Controls/AppButton"
import { IconButton } from "../Controls/IconButton"
import { TextField, type TextFieldProps } from "../Controls/TextField"

interface FormFieldProps extends TextFieldProps {
  control: Control<JoinForm>
  name: keyof JoinForm
}

function FormField({
  control,
  name,
  ...fieldProps
}: FormFieldProps): ReactNode {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name })
  const errorCode = fieldState.error?.message as JoinFormError | undefined
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={errorCode && t(`join.formErrors.${errorCode}`)}
    />
  )
}

/** `children` go between the fields and the button. */
export function SignInForm({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { join } = useClient()
  const isSigningIn = useClientState(
    "join",
    (state) => state.activity === "signingIn",
  )
  const serverAddress = useClientState(
    "preferences",
    (state) => state.lastServerAddress,
  )
  const email = useClientState("preferences", (state) => state.lastEmail)
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)
  const { control, handleSubmit, setFocus } = useForm<JoinForm>({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { serverAddress, email, password: "" },
  })

  const submitForm = handleSubmit(async (form) => {
    Keyboard.dismiss()
    await join.signIn(form)
  })

  return (
    <>
      <FormField
        control={control}
        name="serverAddress"
        label={t("join.serverAddress")}
        placeholder={t("join.serverAddressExample")}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormField
        control={control}
        name="email"
        label={t("join.email")}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label={t("join.password")}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
        accessory={
          <IconButton
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            label={
              isPasswordVisible
                ? t("join.hidePassword")
                : t("join.showPassword")
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {children}
      <AppButton
        label={t("join.signIn")}
        isBusy={isSigningIn}
        onPress={() => void submitForm()}
      />
    </>
  )
}
