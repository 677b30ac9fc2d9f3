/* A browser downloads these files only if it finds none of the named local fonts. */
@font-face {
  font-family: "Korean Fallback";
  font-weight: 400;
  font-display: swap;
  src: local("NotoSansCJKkr-Regular"), url("/fonts/regular");
}
@font-face {
  font-family: "Korean Fallback";
  font-weight: 700;
  font-display: swap;
  src: local("NotoSansCJKkr-Bold"), url("/fonts/bold");
}
:root {
  --primary: #4462d0;
  --primary-tint: #edf1ff;
  --cream: #fff8de;
  --on-cream: #854f0b;
  --page: #ffffff;
  --card: #f7f7f7;
  --card-border: #f0f0f0;
  --control-border: #e3e3e3;
  --text: #1a1a1a;
  --text-secondary: #666666;
  --success: #1f7a4f;
  --success-tint: #e6f5ed;
  --danger: #c4382a;
  --danger-tint: #fdeaea;
}
* { box-sizing: border-box; }
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 15px/1.6 "Noto Sans KR", "Apple SD Gothic Neo", "Korean Fallback", system-ui, sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
h1, h2, p, dl, dd { margin: 0; }
h1 { font-size: 24px; line-height: 1.4; }
h2 { font-size: 17px; }
a { color: var(--primary); }
.stack { display: flex; flex-direction: column; gap: 16px; }
.secondary { color: var(--text-secondary); }
.user-text { white-space: pre-line; }
.card { padding: 16px; border: 1px solid var(--card-border); border-radius: 20px; background: var(--card); }
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--card);
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 700;
}
.tone-primary { border-color: transparent; background: var(--primary-tint); color: var(--primary); }
.tone-cream { border-color: transparent; background: var(--cream); color: var(--on-cream); }
.tone-success { border-color: transparent; background: var(--success-tint); color: var(--success); }
.tone-danger { border-color: transparent; background: var(--danger-tint); color: var(--danger); }
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 4px 16px;
  border: 1px solid transparent;
  border-radius: 18px;
  background: var(--primary);
  color: var(--page);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.6; }
.button-secondary { border-color: var(--control-border); background: var(--card); color: var(--text); }
.button-danger { background: var(--danger); }
