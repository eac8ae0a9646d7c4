/* The parts of the portal's own pages. The colors are the app's. */
:root {
  --portal-text: #0c1b33;
  --portal-secondary: #60646c;
  --portal-border: #e2e4e8;
  --portal-page: #f2f4f7;
  --portal-danger: #b91c1c;
  --portal-accent: var(--color-primary-600);
}
.portal-page { display: grid; gap: 20px; color: var(--portal-text); overflow-wrap: anywhere; }
.portal-page > *, .portal-stack > *, .portal-columns > * { min-width: 0; }
.portal-stack { display: grid; gap: 20px; align-content: start; }
.portal-columns { display: grid; gap: 20px; align-items: start; }
@media (min-width: 1024px) {
  .portal-columns { grid-template-columns: minmax(0, 2fr) minmax(0, 1fr); }
}
.portal-heading, .portal-actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.portal-heading { justify-content: space-between; }
.portal-heading h2 { font-size: 22px; font-weight: 700; letter-spacing: -0.01em; }
.portal-secondary { color: var(--portal-secondary); font-weight: 400; }
.portal-link { color: var(--portal-accent); font-weight: 500; }
.portal-link:hover { text-decoration: underline; }
.portal-link.danger { color: var(--portal-danger); }
.portal-links { display: flex; flex-wrap: wrap; gap: 4px 14px; font-size: 13px; }

.portal-card { border: 1px solid var(--portal-border); border-radius: 12px; background: #fff; }
.portal-card > * { padding: 12px 16px; }
.portal-card > * + * { border-top: 1px solid var(--portal-border); }
.portal-card > header, .portal-row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.portal-card > header { border-radius: 12px 12px 0 0; background: #fafafa; }
.portal-card h3 { font-size: 15px; font-weight: 600; }
.portal-card strong { font-weight: 600; }
.portal-card > header > :last-child:not(:first-child), .portal-row > .portal-links { flex: none; }
.portal-card > .portal-table { padding: 0; overflow-x: auto; }
.portal-card dl { display: grid; grid-template-columns: auto 1fr; gap: 8px 16px; }
.portal-card dt { color: var(--portal-secondary); white-space: nowrap; }
.portal-card dd { text-align: right; }

.portal-table table { width: 100%; font-variant-numeric: tabular-nums; overflow-wrap: normal; }
.portal-table :is(th, td) { padding: 10px 16px; text-align: left; }
.portal-table th { color: var(--portal-secondary); font-size: 12px; font-weight: 600; }
.portal-table tbody tr { border-top: 1px solid var(--portal-border); }
.portal-table .number { text-align: right; white-space: nowrap; }

.portal-tiles { display: grid; grid-template-columns: repeat(auto-fit, minmax(260px, 1fr)); gap: 12px; }
@media (min-width: 1280px) {
  .portal-tiles { grid-template-columns: repeat(3, 1fr); }
}
.portal-tile { display: flex; align-items: center; gap: 14px; padding: 14px 16px; border: 1px solid var(--portal-border); border-radius: 12px; }
.portal-tile:hover, a.portal-row:hover { background: var(--color-primary-50); }
.portal-tile strong { display: block; font-size: 22px; font-weight: 700; line-height: 1.2; }
.portal-icon { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 10px; background: var(--portal-page); color: var(--portal-secondary); font-weight: 600; }
.portal-icon.accent { background: var(--color-primary-100); color: var(--portal-accent); }
.portal-icon.done { background: #dcfce7; color: #166534; }
.portal-row > .portal-grow { flex: 1; }
.portal-notice { padding: 12px 16px; border-radius: 10px; background: #ffedd5; color: #9a3412; }
.portal-notice.error { background: #fee2e2; color: var(--portal-danger); }
.portal-notice a { font-weight: 600; text-decoration: underline; }
.portal-empty { display: grid; justify-items: center; gap: 8px; padding: 56px 16px; border: 1px solid var(--portal-border); border-radius: 8px; background: #fff; text-align: center; }
.portal-empty h2 { color: var(--portal-text); font-size: 17px; font-weight: 600; }

.portal-pill { display: inline-block; flex: none; padding: 2px 10px; border-radius: 999px; background: #eceff1; color: #455a64; font-size: 12px; font-weight: 600; letter-spacing: 0; line-height: 20px; vertical-align: middle; white-space: nowrap; }
.portal-pill:is([data-status='confirmed'], [data-status='invited']) { background: #dbeafe; color: #1d4ed8; }
.portal-pill:is([data-status='in_production'], [data-status='open'], [data-status='not_invited']) { background: #ffedd5; color: #9a3412; }
.portal-pill[data-status='shipped'] { background: #f3e8ff; color: #6d28d9; }
.portal-pill[data-status='in_transit'] { background: #e0f2fe; color: #0369a1; }
.portal-pill:is([data-status='delivered'], [data-status='active'], [data-status='listed'], [data-status='completed']) { background: #dcfce7; color: #166534; }
.portal-pill[data-status='cancelled'] { background: #fee2e2; color: var(--portal-danger); }

/* Lists: the first column opens the record, and the footer holds the row count. */
#result_list tbody th a { color: var(--portal-accent); font-weight: 500; }
#header-inner h1 > .text-subtle { display: none; }
.portal-account { padding: 12px 24px; border-top: 1px solid var(--portal-border); }
.portal-account button { cursor: pointer; }
