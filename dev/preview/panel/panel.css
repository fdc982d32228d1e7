:root {
  color-scheme: light dark;
  --card: light-dark(#ffffff, #1e293b);
  --border: light-dark(#d5dde8, #334155);
  --muted: light-dark(#526178, #a3b1c6);
  --accent: #2563eb;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 48px;
  margin: 0;
  padding: 20px;
  background: light-dark(#eef2f7, #020617);
  color: light-dark(#0f172a, #f8fafc);
  font: 14px/20px system-ui, sans-serif;
}
#phone {
  position: sticky;
  top: 20px;
  width: 390px;
  height: min(844px, 100vh - 60px);
  border: 10px solid light-dark(#0f172a, #334155);
  border-radius: 32px;
  background: var(--card);
  box-shadow: 0 20px 50px #0f172a33;
}
main {
  width: 380px;
}
h1 {
  margin: 12px 0 0;
  font-size: 22px;
}
h2 {
  margin: 24px 0 8px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: var(--muted);
}
section,
#logins,
#notifications {
  display: grid;
}
#logins {
  grid-template-columns: 1fr 1fr;
}
#logins,
#notifications {
  gap: 8px;
}
#notifications:empty::before {
  content: 'None yet';
  color: var(--muted);
}
button,
label,
output {
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-variant-numeric: tabular-nums;
  text-align: left;
}
button:hover,
label:hover {
  border-color: var(--accent);
  cursor: pointer;
}
small {
  display: block;
  color: var(--muted);
  white-space: pre-line;
}
label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 8px;
}
input {
  width: 18px;
  margin: 0;
  accent-color: var(--accent);
}
