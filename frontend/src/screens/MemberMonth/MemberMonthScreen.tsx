export function MemberMonthScreen(): null {
  return null;
}
