export const MINIMAL_STYLESHEET = `
.company-name { font-size: 17px; font-weight: 600; }
.company-details { color: var(--secondary-text); }
h1 { font-size: 30px; font-weight: 300; letter-spacing: -0.02em; }
h1 + p { color: var(--accent); }
.label { font-size: 10.5px; font-weight: 400; letter-spacing: 0; text-transform: none; }
.overview { margin-top: 34px; }
h2 { margin-top: 26px; }
.column-headings { border-bottom: 1px solid var(--border); }
.total { padding-bottom: 2px; border-top: 1px solid var(--text); font-size: 18px; font-weight: 600; }
.total .amount { color: var(--accent); }
.text-section .label, .optional-group .label .name { color: var(--text); font-weight: 600; }
.footer { text-align: left; }
`;
