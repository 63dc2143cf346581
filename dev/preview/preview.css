:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: light-dark(#eceef0, #232528);
}
body {
  margin: 0;
}
#root {
  display: flex;
  align-items: flex-start;
  gap: 24px;
  padding: 16px 24px;
}
main {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 0 24px;
  max-width: 900px;
}
section {
  display: grid;
  align-content: start;
  gap: 8px;
  margin-bottom: 20px;
}
h2,
p {
  margin: 0;
}
h2 {
  font-size: 15px;
}
button,
input {
  font: inherit;
}
button {
  padding: 4px 10px;
  cursor: pointer;
}
textarea {
  box-sizing: border-box;
  width: 100%;
}
.phone-frame {
  position: sticky;
  top: 16px;
  padding: 20px 10px;
  border-radius: 28px;
  background: #0b0b0c;
  box-shadow: 0 0 0 2px #55585c;
}
.phone-frame iframe {
  display: block;
  border: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.switches {
  display: grid;
  grid-auto-flow: column;
  grid-template-rows: repeat(3, auto);
  gap: 4px;
}
.sample-tickets {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
}
.sample-tickets button {
  display: grid;
  justify-items: center;
  gap: 4px;
  width: 100%;
  padding: 8px 4px 4px;
}
.sample-tickets small {
  display: block;
  overflow: hidden;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}
[role='log'] > div {
  padding: 6px 0;
  border-top: 1px solid #8885;
  overflow-wrap: anywhere;
}
.badge {
  display: grid;
  justify-items: center;
  width: 200px;
  margin: 0;
  padding: 12px;
  background: #fff;
  color: #000;
  font-family: monospace;
  text-align: center;
}
