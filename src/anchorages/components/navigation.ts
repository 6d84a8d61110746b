import { router } from 'expo-router';

/** Without an `id`, the editor creates an anchorage. */
export function openEditor(id?: string): void {
  router.push({ pathname: '/anchorage-edit', params: id === undefined ? {} : { id } });
}
