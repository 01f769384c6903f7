"use client";

import { zodResolver } from "@hookform/resolvers/zod";
import { type SignInInput, signInInputSchema } from "@leylek/shared/staff";
import { type ReactElement, useState, useTransition } from "react";
import { useForm } from "react-hook-form";

import { ErrorNotice } from "@/components/form/error-notice";
import { Field } from "@/components/form/field";
import { Button } from "@/components/ui/button";
import { type ApiError, callAction } from "@/lib/api-result";

import { signIn } from "../session-actions";

/** Its inputs are uncontrolled and always enabled, so a password manager can fill them at load. */
export function SignInForm(): ReactElement {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(signInInputSchema),
  });
  const [error, setError] = useState<ApiError | null>(null);
  const [isPending, startTransition] = useTransition();

  function submitInput(input: SignInInput): void {
    setError(null);
    startTransition(async () => {
      const result = await callAction(() => signIn(input));
      setError(result.error);
    });
  }

  return (
    <form
      method="post"
      noValidate
      onSubmit={(event) => void handleSubmit(submitInput)(event)}
      className="card flex flex-col gap-4 p-6"
    >
      <Field label="Email" error={formState.errors.email?.message}>
        {(attributes) => (
          <input
            {...attributes}
            {...register("email")}
            type="email"
            autoComplete="username"
            autoFocus
            className="control"
          />
        )}
      </Field>
      <Field label="Password" error={formState.errors.password?.message}>
        {(attributes) => (
          <input
            {...attributes}
            {...register("password")}
            type="password"
            autoComplete="current-password"
            className="control"
          />
        )}
      </Field>
      {error && <ErrorNotice error={error} />}
      <Button
        type="submit"
        variant="primary"
        disabled={!formState.isReady}
        isBusy={isPending}
        className="mt-1"
      >
        Sign in
      </Button>
    </form>
  );
}
