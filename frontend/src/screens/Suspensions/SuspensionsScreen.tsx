export function SuspensionsScreen(): null {
  return null;
}
