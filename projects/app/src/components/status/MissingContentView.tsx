import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";

import type { ResourceState } from "../../hooks/useResource";
import { useLocalization } from "../../i18n/useLocalization";
import StateView from "../ui/StateView";
import NoConnectionView from "./NoConnectionView";

interface MissingContentViewProps {
  state: ResourceState<unknown>;
  skeleton: ReactElement;
  /** Replaces the empty state on a screen that shows one record. */
  notFoundView?: ReactElement;
}

/** Says why a screen has no content. It counts as absent only once the server has answered. */
export default function MissingContentView({
  state,
  skeleton,
  notFoundView,
}: MissingContentViewProps): ReactElement {
  const { t } = useLocalization();
  if (state.isOffline) return <NoConnectionView onRetry={state.refresh} />;
  if (state.data === undefined || state.isFetching) return skeleton;
  if (notFoundView) return notFoundView;
  return (
    <StateView
      icon={Inbox}
      title={t("content.emptyTitle")}
      message={t("content.emptyMessage")}
      action={{ label: t("content.refresh"), onPress: () => void state.refresh() }}
    />
  );
}
