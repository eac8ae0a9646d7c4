import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}
