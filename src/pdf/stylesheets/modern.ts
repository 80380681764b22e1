export const MODERN_STYLESHEET = `
:root { --row-padding: 12px; }
header { padding: 20px 22px; border-radius: 14px; background: var(--fill); color: var(--text-on-fill); }
.logo { box-sizing: content-box; max-height: 44px; padding: 6px; border-radius: 9px; background: #fff; }
.label { color: var(--accent); }
.overview, h2, .text-section, .acceptance { padding-left: var(--row-padding); padding-right: var(--row-padding); }
.column-headings { border-radius: 8px; background: var(--tint); }
.total { border-radius: 9px; background: var(--fill); color: var(--text-on-fill); }
.footer { padding: 8px var(--row-padding); border-radius: 8px; background: var(--tint); }
`;
