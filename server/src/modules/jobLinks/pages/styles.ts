import { Markup } from '../../../pages/markup.js';

/** The colours are those of the app's palette. The page loads no font, script or style sheet. */
export const styles = new Markup(`
:root{--background:#FAFBFC;--card:#FFF;--text:#0F172A;--muted:#F1F5F9;--muted-text:#556378;--border:#E2E8F0;--outline:#7C8BA1;--link:#2563EB;--info:#1D4ED8;--info-tint:#E4ECFD;--danger:#B91C1C;--danger-tint:#FDE7E7;--warning:#A14A08;--warning-tint:#FEF0D9;--success:#15703A;--success-tint:#E1F6E8}
@media(prefers-color-scheme:dark){:root{--background:#0F172A;--card:#1E293B;--text:#F8FAFC;--muted:#334155;--muted-text:#A8B5C7;--border:#334155;--outline:#8494AB;--link:#75B2FB;--info:#93C5FD;--info-tint:#203559;--danger:#FCA5A5;--danger-tint:#462A38;--warning:#FCD34D;--warning-tint:#39322A;--success:#86EFAC;--success-tint:#1C3F3B}}
*{box-sizing:border-box;margin:0}
[hidden]{display:none}
body{max-width:560px;margin:0 auto;padding:20px 16px 32px;background:var(--background);color:var(--text);font:1rem/1.4 Inter,system-ui,-apple-system,Roboto,sans-serif;overflow-wrap:anywhere}
h1{font-size:1.5rem;line-height:1.25;letter-spacing:-.02em}
h2{margin:24px 2px 8px;color:var(--muted-text);font-size:.75rem;font-weight:600;letter-spacing:.05em;text-transform:uppercase}
h3{font-size:1.0625rem;font-weight:600;line-height:1.3}
b{font-weight:600}
a{color:var(--link);text-decoration:none}
a:active,button:active{opacity:.7}
svg{flex:none;width:18px;height:18px;fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}
img{display:block;border-radius:12px;background:var(--muted);object-fit:cover}
small,s{color:var(--muted-text);font-size:.875rem}
small{display:block}
s{white-space:nowrap}
.card{display:grid;grid-template-columns:100%;gap:10px;margin-bottom:12px;padding:14px;border:1px solid var(--border);border-radius:16px;background:var(--card);scroll-margin:16px}
.list{gap:0;padding:0}
.row{display:flex;align-items:center;gap:12px;color:inherit}
.row>div{flex:1;min-width:0}
.row>svg{color:var(--muted-text)}
.list>.row{min-height:56px;padding:10px 14px}
.list>.row+.row{border-top:1px solid var(--border)}
.title{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:4px 8px;margin-bottom:2px}
.tile{display:grid;flex:none;place-items:center;width:44px;height:44px;border-radius:12px;background:var(--muted)}
.photos{display:flex;flex-wrap:wrap;gap:8px}
.spot img{width:100%;height:auto;margin-bottom:4px;border:1px solid var(--border)}
.notes{color:var(--muted-text);font-size:.9375rem;white-space:pre-wrap}
.actions{display:flex;flex-wrap:wrap;gap:8px}
.actions>form,.actions>a.button{flex:1 1 auto;width:auto}
.company{display:flex;align-items:center;gap:10px;margin-bottom:14px;font-size:1.0625rem}
.company img{max-width:140px;height:44px;border-radius:8px;background:#FFF;object-fit:contain}
header .actions{margin-top:14px}
.button{display:flex;align-items:center;justify-content:center;gap:8px;width:100%;min-height:46px;padding:8px 12px;border:0;border-radius:14px;background:var(--muted);color:var(--text);font:inherit;font-size:.9375rem;font-weight:600;text-align:center;cursor:pointer}
.primary{background:#2563EB;color:#FFF}
.link{background:none;color:var(--link)}
article>.link:last-child{margin:-4px 0 -8px}
.back{width:max-content;margin:-8px 0 4px -16px}
.pill{padding:3px 10px;border-radius:99px;font-size:.8125rem;font-weight:600;white-space:nowrap}
.notice{padding:10px 14px;border-radius:12px;font-size:.9375rem;font-weight:500;white-space:pre-wrap}
main>.notice,main>form{margin-top:16px}
.info{background:var(--info-tint);color:var(--info)}
.success{background:var(--success-tint);color:var(--success)}
.warning{background:var(--warning-tint);color:var(--warning)}
.danger{background:var(--danger-tint);color:var(--danger)}
label{display:grid;gap:6px;margin-bottom:6px;font-size:.9375rem;font-weight:600}
label small{font-weight:400}
textarea,input{width:100%;padding:12px;border:1px solid var(--outline);border-radius:12px;background:none;color:inherit;font:400 1rem/1.4 Inter,system-ui,sans-serif;resize:vertical}
input{border-style:dashed;color:var(--muted-text);font-size:.875rem}
::placeholder{color:var(--muted-text)}
::file-selector-button{min-height:44px;margin-right:12px;padding:0 14px;border:0;border-radius:12px;background:var(--info-tint);color:var(--info);font:inherit;font-weight:600}
footer{margin-top:16px;text-align:center}
`);
