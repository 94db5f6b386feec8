import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useForm, useFormState } from "react-hook-form";

import { hasErrorCode } from "@/api/errors";
import { useAuthActions } from "@/data/auth/hooks";
import { Button } from "@/ui/button";
import { FieldError } from "@/ui/field-error";
import { PageTitle } from "@/ui/page-title";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";

import { getAuthErrorMessage, PASSWORD_HINT, setPasswordSchema } from "./auth-forms";
import { EmailField, FormField } from "./form-field";
import { FormScrollView } from "./form-scroll-view";

export function SetPasswordScreen() {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const { setPassword } = useAuthActions();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(setPasswordSchema),
    defaultValues: { email, invitationCode: "", password: "" },
  });
  const { errors, isSubmitting } = useFormState({ control });

  const submitForm = handleSubmit((values) =>
    setPassword(values).catch((error: unknown) => {
      const fieldName = hasErrorCode(error, "invalid_invitation_code") ? "invitationCode" : "root";
      setError(fieldName, { message: getAuthErrorMessage(error) });
    }),
  );

  function handleSetPassword() {
    if (!isSubmitting) void submitForm();
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <PageTitle
          title="Set your password"
          subtitle="New here, or forgot your password? Ask your supplier for an invitation code."
        />
        <EmailField
          control={control}
          name="email"
          onSubmitEditing={() => setFocus("invitationCode")}
        />
        <FormField
          control={control}
          name="invitationCode"
          label="Invitation code"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("password")}
        />
        <FormField
          control={control}
          name="password"
          label="New password"
          hint={PASSWORD_HINT}
          isPassword
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={handleSetPassword}
        />
        {errors.root?.message !== undefined && <FieldError message={errors.root.message} />}
        <Button
          label="Set password and sign in"
          isBusy={isSubmitting}
          onPress={handleSetPassword}
        />
      </FormScrollView>
    </Screen>
  );
}
