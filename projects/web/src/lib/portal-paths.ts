export const PORTAL_PATH = "/portal";
export const SIGN_IN_PATH = "/portal/sign-in";
export const STATUS_PATH = "/portal/status";

type EditableSection = "places" | "articles" | "city-guide" | "ads" | "airlines";

export function getEditPath(section: EditableSection, id: string): string {
  return `${PORTAL_PATH}/${section}/${encodeURIComponent(id)}/edit`;
}
