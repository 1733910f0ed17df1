import escapeHtml from 'escape-html';
import type { MailAttachment } from '../mail/transport.js';

interface Link {
  label: string;
  url: string;
}

export interface Company {
  name: string;
  logoKey: string | null;
}

/** The content of an e-mail or a web page. Every string is plain text. */
export interface PageContent {
  /** Leads an e-mail in place of Kingpost. Render such content with `renderMailBody`. */
  company?: Company;
  heading: string;
  paragraphs: string[];
  sections?: Section[];
  /** In an e-mail, its inline attachments. */
  images?: InlineImage[];
  links?: (Link & { detail?: string })[];
  button?: Link;
  /** On a web page, the label of a button that posts to the page's own URL. */
  submitLabel?: string;
  /** Where that button posts instead. */
  submitUrl?: string;
  footnote?: string;
  /** Small links under the footnote. */
  footerLinks?: Link[];
}

export interface Section {
  heading?: string;
  paragraphs: string[];
}

interface InlineImage {
  contentId: string;
  label: string;
}

export const COMPANY_LOGO_MIME = 'image/png';
const COMPANY_LOGO_ID = 'company-logo';

const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** Mail clients that drop SVG still show the name beside it. */
const LOGO =
  '<svg aria-hidden="true" width="32" height="24" viewBox="6 10 36 26" style="margin-right:10px;vertical-align:-5px"><path d="M8 33L24 13L40 33ZM24 13V33M16 23L24 33L32 23" fill="none" stroke="#FFFFFF" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/></svg>';

/** Overrides the inline colours in browsers, and in the mail clients that keep a style sheet. */
const DARK_THEME = `<meta name="color-scheme" content="light dark"><style>@media (prefers-color-scheme:dark){
body{background:#0F172A!important;color:#F8FAFC!important}
.card,.row{background:#1E293B!important;border-color:#334155!important}
.row a{color:#75B2FB!important}
.muted{color:#A8B5C7!important}
}</style>`;

/** Replaces line breaks and control characters with a space, so that a name cannot add a line. */
export function collapseLines(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');
}

function renderLink({ label, url, detail = '' }: Link & { detail?: string }): string {
  return `<p class="row" style="margin:0;padding:12px 0;border-top:1px solid #E2E8F0">
<a href="${escapeHtml(url)}" style="color:#2563EB;font-weight:600;text-decoration:none">${escapeHtml(label)}</a><br>
<span class="muted" style="font-size:13px;color:#556378">${escapeHtml(detail)}</span></p>`;
}

function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map(text => `<p style="margin:0 0 12px">${escapeHtml(text)}</p>`).join('\n');
}

function renderSection({ heading, paragraphs }: Section): string {
  if (!heading) return renderParagraphs(paragraphs);
  return `<h2 style="margin:24px 0 6px;font-size:17px;line-height:1.3">${escapeHtml(heading)}</h2>
${renderParagraphs(paragraphs)}`;
}

function renderImage({ contentId, label }: InlineImage): string {
  return `<img src="cid:${escapeHtml(contentId)}" alt="${escapeHtml(label)}" width="430" style="display:block;width:100%;margin:12px 0;border-radius:12px">`;
}

const BUTTON_STYLE =
  'display:block;margin-top:20px;padding:14px;border-radius:14px;background:#2563EB;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none';

function renderButton({ label, url }: Link): string {
  return `<a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(label)}</a>`;
}

function renderFooterLink({ label, url }: Link): string {
  return `<a class="muted" href="${escapeHtml(url)}" style="display:inline-block;padding:12px;font-size:13px;color:#556378">${escapeHtml(label)}</a>`;
}

function renderForm(submitLabel: string, submitUrl: string | undefined): string {
  const action = submitUrl ? ` action="${escapeHtml(submitUrl)}"` : '';
  return `<form method="post"${action}><button style="width:100%;border:0;font:inherit;${BUTTON_STYLE}">${escapeHtml(submitLabel)}</button></form>`;
}

/** A logo is drawn for paper, so its banner stays white in the dark theme. */
function renderBanner(company: Company | undefined): string {
  const style = 'padding:18px 24px;border-radius:16px 16px 0 0;font-size:19px;font-weight:700';
  if (!company)
    return `<div style="${style};background:#2563EB;color:#FFFFFF">${LOGO}Kingpost</div>`;
  const logo = company.logoKey
    ? `<img src="cid:${COMPANY_LOGO_ID}" alt="" height="40" style="max-width:160px;margin-right:12px;object-fit:contain;vertical-align:middle">`
    : '';
  return `<div style="${style};border:1px solid #E2E8F0;background:#FFFFFF;color:#0F172A">${logo}${escapeHtml(company.name)}</div>`;
}

/** Renders content in Kingpost's look. Styles are inline, because some mail clients drop style sheets. */
export function renderHtml({
  company,
  heading,
  paragraphs,
  links = [],
  button,
  submitLabel,
  submitUrl,
  footnote = '',
  footerLinks = [],
  sections = [],
  images = [],
}: PageContent): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(heading)}</title>${DARK_THEME}</head>
<body style="margin:0;padding:32px 16px;background:#F1F5F9;color:#0F172A;font-size:15px;line-height:1.5;${FONT}">
<main style="display:block;max-width:480px;margin:0 auto;overflow-wrap:anywhere">
${renderBanner(company)}
<div class="card" style="padding:24px;border:1px solid #E2E8F0;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:21px;line-height:1.3">${escapeHtml(heading)}</h1>
${renderParagraphs(paragraphs)}
${sections.map(renderSection).join('\n')}
${images.map(renderImage).join('\n')}
${links.map(renderLink).join('\n')}
${button ? renderButton(button) : ''}
${submitLabel ? renderForm(submitLabel, submitUrl) : ''}
</div>
<p class="muted" style="margin:16px 24px;font-size:13px;color:#556378;text-align:center">${escapeHtml(footnote)}</p>
<p style="margin:-12px 0 0;text-align:center">${footerLinks.map(renderFooterLink).join('')}</p>
</main>
</body>
</html>`;
}

export function renderText({
  company,
  heading,
  paragraphs,
  sections = [],
  links = [],
  button,
  footnote,
  footerLinks = [],
}: PageContent): string {
  const blocks = [
    [company?.name],
    [heading],
    ...paragraphs.map(paragraph => [paragraph]),
    ...sections.map(section => [section.heading, ...section.paragraphs]),
    ...links.map(({ label, detail, url }) => [label, detail, url]),
    [button && `${button.label}: ${button.url}`],
    [footnote],
    footerLinks.map(({ label, url }) => `${label}: ${url}`),
  ];
  return blocks
    .map(lines => lines.flatMap(line => (line ? collapseLines(line) : [])).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the parts of an e-mail, with the company's logo as an inline attachment. */
export function renderMailBody(content: Parameters<typeof renderHtml>[0]) {
  const blobKey = content.company?.logoKey;
  const attachments: MailAttachment[] = blobKey
    ? [{ blobKey, fileName: 'logo.png', mime: COMPANY_LOGO_MIME, contentId: COMPANY_LOGO_ID }]
    : [];
  return { text: renderText(content), html: renderHtml(content), attachments };
}
