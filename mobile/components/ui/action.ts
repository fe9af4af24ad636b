/** The one next step that a notice, an empty state, a section or a toast can offer. */
export type Action = { label: string; onPress: () => void };
