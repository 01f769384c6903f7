import { useServices } from "../context/ServicesContext";
import { reportError } from "../lib/reportError";

export function useOpenLink(): (url: string) => void {
  const { openUrl } = useServices();
  return (url) => void openUrl(url).catch(reportError);
}
