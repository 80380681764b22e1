export const CLASSIC_STYLESHEET = `
body { font-family: Charter, 'Noto Serif', 'Times New Roman', serif; }
header { padding-bottom: 18px; border-bottom: 4px double var(--accent); }
.company-name { font-size: 21px; }
h1 { color: var(--accent); font-size: 25px; font-weight: 400; letter-spacing: 0.06em; text-transform: uppercase; }
h2 { font-size: 17px; font-style: italic; font-weight: 400; }
h3.label { color: var(--accent); }
.column-headings { border-bottom: 1px solid var(--text); color: var(--text); }
.total { border-top: 1px solid var(--text); border-bottom: 3px double var(--text); }
.footer { font-style: italic; }
`;
