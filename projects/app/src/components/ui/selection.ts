import type { LucideIcon } from "lucide-react-native";

export interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value extends string> {
  options: SelectionOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}
