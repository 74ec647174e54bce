* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 Mulish,
    Vazirmatn,
    system-ui,
    'Noto Sans Arabic',
    sans-serif;
  overflow-wrap: break-word;
}
[dir='rtl'] body {
  line-height: 1.75;
}
a {
  color: inherit;
  text-decoration: none;
}
a:active {
  opacity: 0.7;
}
header {
  padding-bottom: 48px;
  border-radius: 0 0 24px 24px;
  background: var(--header);
  color: #fff;
}
.bar,
main {
  max-width: 520px;
  margin-inline: auto;
  padding: 16px;
}
.bar {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  align-items: center;
  justify-content: space-between;
}
.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  font-size: 18px;
  font-weight: 800;
}
.brand svg {
  width: 28px;
}
nav {
  display: flex;
  border-radius: 24px;
  background: #ffffff1f;
}
nav a {
  min-width: 48px;
  padding-inline: 12px;
  border: 4px solid transparent;
  border-radius: 24px;
  font-size: 14px;
  font-weight: 600;
  line-height: 40px;
  text-align: center;
}
@media (max-width: 359px) {
  nav a {
    padding-inline: 4px;
  }
}
nav a[aria-current='true'] {
  background: #fff padding-box;
  color: var(--header);
}
main {
  display: grid;
  gap: 12px;
  margin-top: -64px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 8px #0e17200f;
}
.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.badge {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  margin-bottom: 12px;
  padding: 4px 12px;
  border-radius: 12px;
  background: var(--status-fill);
  color: var(--status);
  font-weight: 700;
}
.label {
  display: block;
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 400;
}
h1 {
  font-size: 24px;
  font-weight: 800;
}
h2 {
  margin-bottom: 12px;
  font-size: 18px;
}
.summary {
  margin: 4px 0 16px;
}
.progress {
  display: flex;
  gap: 4px;
  margin-bottom: 16px;
}
.progress span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--border);
}
.progress .complete {
  background: var(--primary);
}
.route {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: center;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tint);
  font-size: 18px;
  font-weight: 700;
}
.route p:last-child {
  text-align: end;
}
[dir='rtl'] .route .icon {
  transform: scaleX(-1);
}
li {
  position: relative;
  padding-bottom: 16px;
  padding-inline-start: 28px;
  list-style: none;
}
li:last-child {
  padding-bottom: 0;
}
li::before,
li:not(:last-child)::after {
  position: absolute;
  content: '';
}
li::before {
  top: 6px;
  inset-inline-start: 2px;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: var(--primary);
}
li:not(:last-child)::after {
  top: 24px;
  bottom: 0;
  inset-inline-start: 7px;
  width: 2px;
  background: var(--border);
}
li:first-child::before {
  background: var(--status);
  box-shadow: 0 0 0 4px var(--status-fill);
}
.footnote {
  text-align: center;
}
.error {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding: 32px 24px 24px;
  text-align: center;
}
.error svg {
  width: 144px;
}
.error circle {
  fill: var(--tint);
}
.error h1 {
  font-size: 18px;
}
.error p {
  color: var(--text-secondary);
}
.button {
  width: 100%;
  margin-top: 12px;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  line-height: 48px;
}
