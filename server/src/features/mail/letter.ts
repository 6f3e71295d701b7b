import { compact, escape } from 'es-toolkit';
import type { Mail } from '../../platform/mailer';

/** What a mail says. Every part is plain text, which the HTML layout escapes. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  facts?: [label: string, value: string][];
  link?: { label: string; url: string };
  footnote?: string;
}

function letterAsText({ paragraphs, facts = [], link, footnote }: Letter): string {
  return compact([
    ...paragraphs,
    facts.map(([label, value]) => `${label}: ${value}`).join('\n'),
    link && `${link.label}:\n${link.url}`,
    footnote,
  ]).join('\n\n');
}

// Mail programs drop style sheets, so each element carries its own.
const styles = {
  page: 'margin:0;padding:24px 16px;background:#E2E9F2;color:#181B1F;font:16px/1.5 Lato,Helvetica,Arial,sans-serif',
  column: 'width:100%;max-width:520px;margin:0 auto;table-layout:fixed;overflow-wrap:break-word',
  brand: 'padding:0 4px 12px;font-size:20px;font-weight:900',
  card: 'padding:24px;border-radius:20px;background:#FDFDFE',
  heading: 'margin:0;font-size:22px;line-height:1.25;font-weight:900',
  paragraph: 'margin:12px 0 0;white-space:pre-line',
  label: 'color:#536884;font-size:13px',
  button:
    'display:block;margin-top:20px;padding:14px;border-radius:16px;background:#0066B2;color:#FFFFFF;font-weight:900;text-align:center;text-decoration:none',
  footnote: 'padding:12px 4px;color:#5B5F66;font-size:13px',
};

export function letterAsHtml({
  subject,
  paragraphs,
  facts = [],
  link,
  footnote = '',
}: Letter): string {
  const card = compact([
    `<h1 style="${styles.heading}">${escape(subject)}</h1>`,
    ...paragraphs.map(words => `<p style="${styles.paragraph}">${escape(words)}</p>`),
    ...facts.map(
      ([label, value]) =>
        `<p style="${styles.paragraph}"><span style="${styles.label}">${escape(label)}</span><br><b>${escape(value)}</b></p>`,
    ),
    link && `<a href="${escape(link.url)}" style="${styles.button}">${escape(link.label)}</a>`,
  ]);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="${styles.page}">
<table role="presentation" cellspacing="0" style="${styles.column}">
<tr><td style="${styles.brand}">Wrench<span style="color:#0066B2">line</span></td></tr>
<tr><td style="${styles.card}">${card.join('\n')}</td></tr>
<tr><td style="${styles.footnote}">${escape(footnote)}</td></tr>
</table>
</body>
</html>`;
}

export function letterAsMail(to: string, letter: Letter): Required<Mail> {
  return { to, subject: letter.subject, text: letterAsText(letter), html: letterAsHtml(letter) };
}
