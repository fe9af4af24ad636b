// A phone has no tab to name or to close.

export function useTabTitle(_title: string) {}

export function useCloseWarning(_active: boolean) {}
