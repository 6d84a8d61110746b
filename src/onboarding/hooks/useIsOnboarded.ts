export function useIsOnboarded(): boolean {
  return true;
}
