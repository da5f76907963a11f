/** Has the browser ask before it closes or reloads the page, until the returned function is called. A phone has no such page. */
export function guardPage(): () => void {
  return () => {};
}
