/** `+79161234567` as `+7 916 123-45-67`. Other countries' numbers stay as they are. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

/** What tells an account from its namesakes: its e-mail, or its phone if it has none. */
export function contactOf({ email, phone }: { email: string | null; phone: string }): string {
  return email ?? formatPhone(phone);
}
