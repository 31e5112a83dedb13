import type { Language } from '#shared/language/language';
import { html } from '../../utils/html.ts';
import type { Mail } from './mailer.ts';

interface Link {
  label: string;
  url: string;
}

interface Letter {
  language: Language;
  subject: string;
  paragraphs: string[];
  action?: Link;
  footer?: Link;
}

const BRAND = { en: 'Kvadrat', ru: 'Квадрат' };

/** Lays a letter out as text and as HTML. */
export function letter({
  language,
  subject,
  paragraphs,
  action,
  footer,
}: Letter): Pick<Mail, 'subject' | 'text' | 'html'> {
  const links = [action, footer].flatMap((link) => (link ? `${link.label}: ${link.url}` : []));
  const button =
    'display:inline-block;padding:12px 20px;border-radius:12px;background:#1f4fd8;color:#fff;text-decoration:none';
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style="margin:0;padding:16px;background:#f4f5f7;color:#12202f;font:16px/1.5 Arial,sans-serif">
        <div style="max-width:520px;margin:auto;padding:24px;border-radius:16px;background:#fff;word-break:break-word">
          <p style="margin:0;font-weight:bold">▣ ${BRAND[language]}</p>
          <h1 style="font-size:22px;line-height:1.25">${subject}</h1>
          ${paragraphs.map((paragraph) => html`<p style="white-space:pre-line">${paragraph}</p>`)}
          ${action && html`<p><a href="${action.url}" style="${button}">${action.label}</a></p>`}
          ${footer && html`<p style="font-size:13px"><a href="${footer.url}" style="color:#566272">${footer.label}</a></p>`}
        </div>
      </body>
    </html>`;
  return { subject, text: [subject, ...paragraphs, ...links].join('\n\n'), html: page.markup };
}
