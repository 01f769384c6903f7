import { staffSessionSchema } from "@leylek/shared/staff";
import Link from "next/link";
import { redirect } from "next/navigation";
import type { ReactElement, ReactNode } from "react";
import { Toaster } from "sonner";

import { Tabs } from "@/components/portal/tabs";
import { Brand } from "@/components/ui/brand";
import { SIGN_IN_PATH, STATUS_PATH } from "@/lib/portal-paths";
import { fetchStaffData } from "@/lib/staff-api";

import { SignOutButton } from "./sign-out-button";

const TOAST_OPTIONS = {
  unstyled: true,
  className:
    "inset-x-0 mx-auto flex w-fit items-center gap-2 rounded-2xl bg-primary px-4 py-3 font-sans text-sm font-bold text-background",
};

export default async function SignedInLayout({
  children,
}: {
  children: ReactNode;
}): Promise<ReactElement> {
  // Any other error leaves the tabs in place, around the page's own error state.
  const { data: session, error } = await fetchStaffData(
    { path: "/staff/session" },
    staffSessionSchema,
  );
  if (error?.code === "unauthorized") redirect(SIGN_IN_PATH);

  return (
    <>
      <a
        href="#content"
        className="card absolute top-2 left-2 z-20 p-3 font-bold not-focus:sr-only"
      >
        Skip to content
      </a>
      <header className="border-b bg-surface">
        <div className="mx-auto flex max-w-7xl flex-wrap items-center gap-x-6 px-4 sm:px-6">
          <Link href={STATUS_PATH} className="my-3 rounded-lg">
            <Brand />
          </Link>
          <Tabs />
          <div className="ml-auto flex items-center gap-2">
            {session && (
              <p className="max-w-52 text-right text-xs text-secondary *:block *:truncate lg:max-xl:hidden">
                <span className="text-detail font-bold text-primary">{session.name}</span>
                <span className="max-sm:hidden!">{session.email}</span>
              </p>
            )}
            <SignOutButton />
          </div>
        </div>
      </header>
      <main
        id="content"
        className="mx-auto flex w-full max-w-7xl flex-1 flex-col gap-4 px-4 py-8 sm:px-6"
      >
        {children}
      </main>
      <Toaster position="top-center" offset={80} toastOptions={TOAST_OPTIONS} />
    </>
  );
}
