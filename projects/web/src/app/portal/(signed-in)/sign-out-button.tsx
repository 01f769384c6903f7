"use client";

import { LogOut } from "lucide-react";
import type { ReactElement } from "react";
import { toast } from "sonner";

import { IconButton } from "@/components/ui/button";
import { callAction } from "@/lib/api-result";

import { signOut } from "../session-actions";

async function submitSignOut(): Promise<void> {
  const { error } = await callAction(signOut);
  if (error) toast.error(`You are still signed in. ${error.message}`);
}

export function SignOutButton(): ReactElement {
  return (
    <form action={submitSignOut}>
      <IconButton type="submit" icon={LogOut} label="Sign out" data-exit />
    </form>
  );
}
