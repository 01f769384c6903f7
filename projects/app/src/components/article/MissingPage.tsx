import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import type { ReactElement } from "react";

import type { ResourceState } from "../../hooks/useResource";
import { useLocalization } from "../../i18n/useLocalization";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import PageSkeleton from "../content/PageSkeleton";
import MissingContentView from "../status/MissingContentView";
import DetailHeader from "../ui/DetailHeader";
import Screen from "../ui/Screen";
import StateView from "../ui/StateView";

interface MissingPageProps {
  title: string;
  state: ResourceState<unknown>;
}

/** The whole screen for a page of the guide that is loading, unreachable or gone. */
export default function MissingPage({ title, state }: MissingPageProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const notFoundView = (
    <StateView
      icon={FileQuestionMark}
      title={t("guide.notFoundTitle")}
      message={t("guide.notFoundMessage")}
      action={{
        label: t("guide.browse"),
        onPress: () => navigation.popTo("Tabs", { screen: "Guide" }),
      }}
    />
  );
  return (
    <Screen>
      <DetailHeader title={title} />
      <MissingContentView state={state} skeleton={<PageSkeleton />} notFoundView={notFoundView} />
    </Screen>
  );
}
