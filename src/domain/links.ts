/** The address that typed text may link to: http, https, mailto or tel. A bare host or e-mail address gets its scheme. */
export function safeHref(typed: string | undefined): string | undefined {
  const text = typed?.trim() ?? '';
  if (/^(https?:\/\/|mailto:|tel:)\S+$/i.test(text)) return text;
  if (/^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/.test(text)) return `mailto:${text}`;
  if (/^[^\s@:/.]+(\.[^\s@:/.]+)+(:\d+)?([/?#]\S*)?$/.test(text)) return `https://${text}`;
  return undefined;
}
