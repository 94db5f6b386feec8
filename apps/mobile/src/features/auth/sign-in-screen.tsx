import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/api/errors";
import { useAuthActions, useAuthState } from "@/data/auth/hooks";
import { formatCount } from "@/features/common/format-number";
import { spacing, touchTargets } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { FieldError } from "@/ui/field-error";
import { Logo } from "@/ui/logo";
import { Notice } from "@/ui/notice";
import { PageTitle } from "@/ui/page-title";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

import { getAuthErrorMessage, signInSchema } from "./auth-forms";
import { EmailField, FormField } from "./form-field";
import { FormScrollView } from "./form-scroll-view";

function getExpiryMessage(pendingCount: number): string {
  return pendingCount > 0
    ? `Sign in again to upload ${formatCount(pendingCount, "count")} saved on this phone.`
    : "Sign in again to continue.";
}

export function SignInScreen() {
  const authState = useAuthState();
  const { signIn } = useAuthActions();
  const expired = authState.status === "signedOut" ? authState.expired : null;
  const { control, handleSubmit, setError, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expired?.email ?? "", password: "" },
  });
  const { errors, isSubmitting } = useFormState({ control });

  const submitForm = handleSubmit((values) =>
    signIn(values).catch((error: unknown) => {
      const fieldName = hasErrorCode(error, "invalid_credentials") ? "password" : "root";
      setError(fieldName, { message: getAuthErrorMessage(error) });
    }),
  );

  function handleSignIn() {
    if (!isSubmitting) void submitForm();
  }

  function openSetPassword() {
    router.navigate({ pathname: "/set-password", params: { email: getValues("email") } });
  }

  return (
    <Screen>
      <FormScrollView>
        <View style={styles.heading}>
          <Logo />
          <PageTitle
            title="Sign in to Parline"
            subtitle="Count your closets and reorder supplies."
          />
        </View>
        {expired && (
          <Notice
            tone="warning"
            icon="clock"
            title="Your sign-in expired"
            message={getExpiryMessage(expired.pendingCount)}
          />
        )}
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
        <FormField
          control={control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={handleSignIn}
        />
        {errors.root?.message !== undefined && <FieldError message={errors.root.message} />}
        <Button label="Sign in" isBusy={isSubmitting} onPress={handleSignIn} />
        <Button label="Forgot password?" variant="text" size="small" onPress={openSetPassword} />
        <View style={styles.footer}>
          <Text size="label" color="textMuted" align="center">
            Your supplier sets up your account.
          </Text>
          <Button
            label="I have an invitation code"
            variant="text"
            size="small"
            onPress={openSetPassword}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, paddingTop: touchTargets.large, paddingBottom: spacing.sm },
  footer: { marginTop: "auto" },
});
