:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
a { text-underline-offset: 3px; }
h2 a { color: inherit; text-decoration: none; }
h2 a:hover { text-decoration: underline; }
ul { margin: 0; padding: 0; list-style: none; }
small { color: var(--text-secondary); font-size: 13px; }
input, textarea {
  width: 100%;
  padding: 11px 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--page);
  font: inherit;
}
textarea { min-height: 76px; resize: vertical; }
label { display: grid; gap: 6px; font-size: 13px; font-weight: 700; }
label > * { font-size: 15px; font-weight: 400; }
.button { min-width: 96px; min-height: 44px; border-radius: 14px; }
.button-secondary { background: var(--page); }
.mascot { flex: none; width: 88px; height: 88px; border-radius: 50%; }
.skip-link { position: absolute; top: -100px; left: 8px; z-index: 1; }
.skip-link:focus { top: 8px; }

.shell { display: grid; grid-template-columns: 264px minmax(0, 1fr); min-height: 100vh; }
.sidebar { padding: 20px 16px; border-right: 1px solid var(--card-border); background: var(--card); }
.sidebar .stack { position: sticky; top: 20px; }
.brand { display: flex; align-items: center; gap: 10px; color: inherit; font-size: 17px; font-weight: 700; text-decoration: none; }
.brand .mascot { width: 40px; height: 40px; }
nav h2 { margin: 0 12px 4px; color: var(--text-secondary); font-size: 13px; }
nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 14px;
  color: inherit;
  text-decoration: none;
}
nav a:hover { background: var(--card-border); }
nav a[aria-current] { background: #fff2c6; font-weight: 700; }
nav .has-items { background: var(--primary); color: var(--page); }
.account { padding: 12px 0 0 12px; border-top: 1px solid var(--control-border); }
main { width: 100%; max-width: 1040px; padding: 32px 40px 64px; }
main:focus { outline: none; }
main > h2 { margin-top: 12px; }
.centered { max-width: 400px; margin: 12vh auto 0; padding: 0 18px; }

.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.spread { justify-content: space-between; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr)); gap: 12px; }
.item { padding: 20px; background: var(--page); border-color: var(--control-border); }
.panel { padding: 12px 16px; border-radius: 12px; background: var(--card); }
.panel.tone-primary { background: var(--primary-tint); color: var(--text); }
.panel.tone-cream { background: var(--cream); }
.panel.tone-success { background: var(--success-tint); }
.panel.tone-danger { background: var(--danger-tint); }
.panel > small:first-child { display: block; font-weight: 700; }
.tile { display: grid; align-content: start; gap: 2px; padding: 20px; text-decoration: none; }
.tile:not(.tone-primary) { color: var(--text-secondary); }
.tile strong { font-size: 28px; line-height: 1.3; }
.tile:hover { border-color: var(--primary); }
.empty { align-items: center; padding: 48px 16px; text-align: center; }
.facts { display: grid; grid-template-columns: max-content minmax(0, 1fr); align-content: start; gap: 6px 20px; }
.facts dt { color: var(--text-secondary); }
.photos img { display: block; width: 104px; height: 104px; border-radius: 12px; object-fit: cover; }
.document img { display: block; width: 100%; height: 360px; border-radius: 12px; background: var(--card); object-fit: contain; }
.actions { align-items: start; }
.actions details[open] { flex-basis: 100%; }
/* An opened form goes under the whole row, so that its button stays where it was clicked. */
@supports selector(::details-content) {
  .actions details { display: contents; }
  .actions details::details-content { order: 1; flex-basis: 100%; }
  .actions details:not([open])::details-content { display: none; }
}
.actions details form { gap: 12px; margin-top: 8px; }
summary { cursor: pointer; }
summary.button { list-style: none; }
summary.button::-webkit-details-marker { display: none; }
.search { display: flex; align-items: end; gap: 8px; }
.search label { flex: 1; }
.table { overflow-x: auto; }
table { width: 100%; min-width: 560px; border-collapse: collapse; font-size: 14px; overflow-wrap: break-word; }
th, td { padding: 12px 16px 12px 0; border-bottom: 1px solid var(--card-border); text-align: left; vertical-align: top; }
th { color: var(--text-secondary); font-size: 13px; white-space: nowrap; }
time, .number { font-variant-numeric: tabular-nums; white-space: nowrap; }
.number { text-align: right; }

@media (max-width: 800px) {
  .shell { grid-template-columns: minmax(0, 1fr); align-content: start; }
  .sidebar { padding: 12px 16px 8px; }
  .sidebar .stack { display: grid; grid-template-columns: minmax(0, 1fr) auto; gap: 4px; }
  .account { grid-area: 1 / 2; padding: 0; border: none; }
  .account small { display: none; }
  nav { grid-column: 1 / -1; margin: 0 -16px; }
  nav h2 { display: none; }
  nav ul { display: flex; flex-wrap: wrap; padding: 0 10px; font-size: 13px; }
  nav a { gap: 4px; padding: 0 6px; }
  .audit-table { min-width: 0; }
  .audit-table thead, .audit-table td:empty { display: none; }
  .audit-table tr { display: flex; flex-wrap: wrap; gap: 2px 8px; padding: 12px 0; border-bottom: 1px solid var(--card-border); }
  .audit-table td { padding: 0; border: none; overflow-wrap: anywhere; }
  .audit-table td:nth-child(n + 3) { flex-basis: 100%; }
  main { padding: 20px 18px 48px; }
}
