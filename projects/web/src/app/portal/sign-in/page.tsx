import type { Metadata } from "next";
import type { ReactElement } from "react";

import { SignInForm } from "./sign-in-form";

export const metadata: Metadata = { title: "Sign in" };

export default function SignInPage(): ReactElement {
  return (
    <main className="m-auto w-full max-w-104 space-y-6 px-4 py-12">
      <div className="text-center">
        <img src="/icon.svg" alt="" className="mx-auto mb-5 size-18 rounded-[1.25rem]" />
        <h1 className="text-title">Leylek staff portal</h1>
        <p className="mt-1 text-secondary">Keep the airport guide current for travellers.</p>
      </div>
      <SignInForm />
      <p className="text-center text-detail text-balance text-secondary">
        For an account or a new password, ask the person who runs Leylek’s server.
      </p>
    </main>
  );
}
