import { MapPinOff } from "lucide-react";
import type { ReactElement } from "react";

import { Brand } from "@/components/ui/brand";
import { getButtonClassName } from "@/components/ui/button";
import { StateMessage } from "@/components/ui/state-message";

/** In both languages, since an unknown path names none. */
export function PageNotFound(): ReactElement {
  return (
    <main className="flex flex-1 flex-col items-center p-5">
      <Brand />
      <StateMessage
        icon={MapPinOff}
        titleTag="h1"
        title="Page not found"
        message={
          <>
            Check that the link is complete.
            <span lang="tr" className="mt-4 block">
              Sayfa bulunamadı. Bağlantının eksiksiz olduğunu kontrol edin.
            </span>
          </>
        }
      >
        <a href="/" className={getButtonClassName()}>
          <span>
            Home · <span lang="tr">Ana sayfa</span>
          </span>
        </a>
      </StateMessage>
    </main>
  );
}
