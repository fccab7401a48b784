export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `Kitchen · 19:41`. Empty parts are omitted. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One line for text with no space, such as an email address, which would break mid-word. */
export function getLineLimit(text: string, maxLineCount?: number): number | undefined {
  return /\s/.test(text) ? maxLineCount : 1;
}

/** `1:05`. A negative `remainingMs` gives `0:00`. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Groups a Norwegian E.164 number as mobile or landline. Other numbers are unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber
    .replace(/^\+47([49]\d{2})(\d{2})(\d{3})$/, '+47 $1 $2 $3')
    .replace(/^\+47(\d{2})(\d{2})(\d{2})(\d{2})$/, '+47 $1 $2 $3 $4');
}
