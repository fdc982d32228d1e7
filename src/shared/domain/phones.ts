/** Returns the 11 digits of `text`, ignoring spaces, hyphens, `+86` and full-width forms. */
export function normalizePhone(text: string): string | null {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s-]/g, '')
    .replace(/^\+86/, '');
  return /^\d{11}$/.test(digits) ? digits : null;
}

/** `13800138000` gives `138 0013 8000`. A masked phone is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{4})(\d{4})$/, '$1 $2 $3');
}
