import { useSettings } from "../context/SettingsContext";
import type { Settings } from "../services/storage/settingsStore";
import { useWriteErrorHandler } from "./useWriteErrorHandler";

/** Returns a function that applies the traveller's changes and shows a failure to store them. */
export function useSettingsChange(): (changes: Partial<Settings>) => void {
  const { updateSettings } = useSettings();
  const handleWriteError = useWriteErrorHandler();
  return (changes) => void updateSettings(changes).catch(handleWriteError);
}
