import { createContext, type TransitionStartFunction, use, useTransition } from "react";

type UploadTransition = [isUploading: boolean, startUpload: TransitionStartFunction];

export const UploadTransitionContext = createContext<UploadTransition | null>(null);

/** Inside a form this is the form's transition, so that a save cannot omit a pending upload. */
export function useUploadTransition(): UploadTransition {
  const localTransition = useTransition();
  return use(UploadTransitionContext) ?? localTransition;
}
