import {writtenPage} from '@steka/core';

const page = `#${writtenPage.id}`;

/** LOOK.md's colours, as variables on this element. */
export const palette = (element: string): string => `
${element}{--screen:#000;--card:#0e0e10;--line:#26262a;--edge:#7a1519;--text:#fff;--muted:#9b9b9b;--red:#ff5b57;--glow:#ff141459}
@media (prefers-color-scheme:light){${element}{--screen:#f6f4f2;--card:#fff;--line:#dedad6;--edge:#e3a0a3;--text:#15161b;--muted:#5f6066;--red:#b8181f;--glow:#c91d242e}}`;

const form = `
${page} form header{grid-template-columns:52px 1fr 52px;text-align:center}
${page} form h1{font-size:18px}
${page} .back{display:grid;place-items:center;width:52px;height:48px;color:inherit;font-size:30px;line-height:1;text-decoration:none}
${page} .outline{min-height:48px;border:1px solid var(--muted);border-radius:14px;color:inherit;font-weight:700}
${page} .field{display:grid;gap:4px}
${page} .field>:is(label,p),${page} small{display:block;color:var(--muted);font-size:.875rem}
${page} .field>:is(input,select){width:100%;min-width:0;min-height:48px;padding:0 12px;border:1px solid var(--muted);border-radius:14px;background:var(--card);color:inherit;font:inherit}
${page} .chips{display:flex;flex-wrap:wrap;gap:8px}
${page} .chip{position:relative;display:grid;place-items:center;min-width:48px;min-height:44px;padding:0 12px;border:1px solid var(--muted);border-radius:14px;background:var(--card);font-weight:700}
${page} .chip input{position:absolute;inset:0;width:100%;height:100%;opacity:0}
${page} .chip:has(:checked){border-color:#c91d24;background:#c91d24;color:#fff}
${page} .chip:has(:focus-visible){outline:2px solid var(--text);outline-offset:-4px}
${page} .field>:focus-visible{outline:2px solid var(--red);outline-offset:-2px}
${page} .card.switch{grid-template-columns:1fr auto;align-items:center;gap:12px}
${page} .switch input{width:28px;height:28px;accent-color:#c91d24}
${page} .link{display:flex;align-items:center;min-height:44px;color:var(--red);font-weight:700}`;

/** It needs no script to appear, since it speaks of one that has not come. */
const late = `
${page} .late{height:0;overflow:hidden;visibility:hidden;color:var(--red);font-size:min(.875rem,21px);font-weight:700;text-align:center}
${page}:has(~#root:empty) .late{animation:late 0s 15s forwards}
@keyframes late{to{height:auto;padding:12px 0 4px;visibility:visible}}`;

/** In the device's own typeface: Steka's would take the line from the app's script. */
export const style = `${palette(page)}
${page}{position:fixed;inset:0;z-index:1;display:flex;flex-direction:column;padding:12px max(12px,50% - 228px);
background:var(--screen);color:var(--text);font:500 1rem/1.4 ui-rounded,system-ui,sans-serif;overflow-wrap:anywhere}
${page} *{margin:0;box-sizing:border-box}
${page}~#root{visibility:hidden}
${page}>:where(article,form){flex:1;display:flex;flex-direction:column;gap:12px;min-height:0}
${page}:has(form:target,a:target)>article,${page}>form:not(:target,:has(a:target)){display:none}
${page} header{display:grid;place-items:center;min-height:52px;border:1px solid var(--edge);border-radius:24px;box-shadow:0 3px 14px var(--glow);background:var(--card);font-size:18px;font-weight:900}
${page} main{flex:1;display:grid;grid-auto-rows:max-content;gap:12px;overflow-y:auto}
${page} h1{font-size:1.375rem;font-weight:900}
${page} h2{padding-bottom:4px;border-bottom:1px solid #c91d24;font-size:1.125rem}
${page} h3{font-size:1rem}
${page} .card{display:grid;gap:4px;padding:12px;border:1px solid var(--line);border-radius:18px;background:var(--card);color:inherit;text-decoration:none}
${page} .subject{border-color:#c91d24}
${page} .muted{color:var(--muted)}
${page} aside.card{display:flex;flex-wrap:wrap;align-items:center;gap:0 8px;font-size:.875rem}
${page} aside p{flex:1 1 12em}
${page} aside a{display:grid;place-items:center;min-height:44px;padding:0 8px;color:var(--red);font-weight:700}
${page} footer{padding-bottom:env(safe-area-inset-bottom)}
${page} .hero,${page} .outline{display:flex;align-items:center;justify-content:center;gap:12px;width:100%;padding:8px;font:inherit;text-align:center;text-decoration:none}
${page} .hero{min-height:56px;border:1px solid #ff4229;border-radius:24px;
background:linear-gradient(90deg,#650606,#bb140d,#770707);color:#f1d48d;font-size:min(1.125rem,27px);font-weight:900}
${page} .hero:is([aria-disabled],:disabled){border-color:var(--line);background:var(--card);color:inherit}
${form}
${late}
${page} :is(a,button,.chip):active{opacity:.7}
${page} :is(a:target,[aria-busy=true])::after{content:"";flex:none;width:18px;height:18px;border:2px solid;border-top-color:transparent;border-radius:50%;animation:turn 1s linear infinite}
@keyframes turn{to{rotate:1turn}}`;
