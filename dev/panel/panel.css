body {
  margin: 0;
  background: #f4f7f8;
  color: #1a2b32;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
main {
  max-width: 1100px;
  margin: auto;
  padding: 24px;
}
a {
  color: #0b7285;
}
h2 {
  margin: 0 0 8px;
  font-size: 18px;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 16px;
}
section {
  padding: 20px;
  border: 1px solid #0000000f;
  border-radius: 16px;
  background: white;
}
table {
  width: 100%;
  border-collapse: collapse;
}
td {
  padding: 6px 12px 6px 0;
  border-top: 1px solid #0000000f;
  vertical-align: top;
  white-space: pre-line;
}
label {
  margin-right: 16px;
}
button,
select {
  padding: 10px 16px;
  border: 1px solid #0b7285;
  border-radius: 12px;
  background: white;
  font: inherit;
}
button {
  background: #0b7285;
  color: white;
  cursor: pointer;
}
