"use client";

import type { StaffAd } from "@leylek/shared/staff";
import { Trash2 } from "lucide-react";
import { type ReactElement, useTransition } from "react";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { callAction } from "@/lib/api-result";

import { deleteAd } from "../../actions";

export function DeleteAdButton({ ad }: { ad: StaffAd }): ReactElement {
  const [isDeleting, startDeleting] = useTransition();

  function handleClick(): void {
    if (!window.confirm("Delete this ad? This can’t be undone.")) return;
    startDeleting(async () => {
      const { error } = await callAction(() => deleteAd(ad.id, ad.version));
      if (error) toast.error(error.message);
    });
  }

  return (
    <Button variant="danger" icon={Trash2} isBusy={isDeleting} onClick={handleClick}>
      Delete ad
    </Button>
  );
}
